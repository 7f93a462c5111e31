import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../layout/ScrollBody';
import { StackScreen, type StackScreenProps } from '../layout/StackScreen';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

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
        <ButtonRow>
          {footerAccessory}
          <Button label={saveLabel ?? t('common.save')} onPress={onSave} />
        </ButtonRow>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </StackScreen>
  );
}
