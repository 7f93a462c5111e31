import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Modal from 'react-native-modal';
import styled from 'styled-components/native';
import { radii, spacing } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { Column } from '../layout/Column';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import type { ConfirmRequest } from './useConfirm';

const FADE_MS = 120;
// react-native-modal's backdrop can flicker on exit unless it hides at once.
const BACKDROP_EXIT_MS = 1;

// On iOS `onModalHide` fires while the modal is still presented.
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

interface ConfirmDialogProps {
  request: ConfirmRequest;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ request, onAnswer }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<boolean | null>(null);
  const handleCancel = () => setAnswer(false);

  return (
    <Modal
      aria-label={request.title}
      isVisible={answer === null}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={BACKDROP_EXIT_MS}
      statusBarTranslucent
      onBackButtonPress={handleCancel}
      {...{ [HIDDEN_EVENT]: () => onAnswer(answer === true) }}
    >
      <Surface>
        <Content gap="xl">
          <Column gap="sm">
            <Text variant="figure" role="heading">
              {request.title}
            </Text>
            <Text color="textSecondary">{request.message}</Text>
          </Column>
          <ButtonRow>
            <Button
              variant="soft"
              tone="neutral"
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={handleCancel}
            />
            <Button
              tone={request.isDestructive ? 'negative' : 'positive'}
              label={request.confirmLabel}
              onPress={() => setAnswer(true)}
            />
          </ButtonRow>
        </Content>
      </Surface>
    </Modal>
  );
}

// In the dark theme only the border separates the dialog from the cards behind it.
const Surface = styled.ScrollView`
  flex-grow: 0;
  max-height: 85%;
  border-width: 1px;
  border-color: ${getColor('border')};
  border-radius: ${radii.sheet}px;
  background-color: ${getColor('card')};
`;

const Content = styled(Column)`
  padding: ${spacing.xl}px;
`;
