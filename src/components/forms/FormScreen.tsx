import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../layout/Row';
import { ScrollBody } from '../layout/ScrollBody';
import { StackScreen, type StackScreenProps } from '../layout/StackScreen';
import { Button } from '../ui/Button';

interface FormScreenProps extends Omit<StackScreenProps, 'footer'> {
  onSave: () => void;
  saveLabel?: string;
  /** Pinned beside Save. */
  footerAccessory?: ReactNode;
}

/** A scrolling form with Save pinned below it. */
export function FormScreen({
  onSave,
  saveLabel,
  footerAccessory,
  children,
  ...screenProps
}: FormScreenProps) {
  const { t } = useTranslation();
  return (
    <StackScreen
      {...screenProps}
      footer={
        <Row canWrap>
          {footerAccessory && <AccessorySlot>{footerAccessory}</AccessorySlot>}
          <SaveButton label={saveLabel ?? t('common.save')} onPress={onSave} />
        </Row>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </StackScreen>
  );
}

const AccessorySlot = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

// The main action takes most of the spare width.
const SaveButton = styled(Button)`
  flex-grow: 8;
`;
