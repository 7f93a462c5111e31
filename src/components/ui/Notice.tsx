import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/scales';
import { Row } from '../layout/Row';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  positive: 'check-circle-outline',
  warning: 'alert-outline',
  negative: 'alert-circle-outline',
};

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps) {
  const { onSoft } = useTheme().tones[tone];
  return (
    <Container $tone={tone} align="flex-start">
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={onSoft} />
      <Texts>
        <Text variant="label" color={onSoft}>
          {message}
        </Text>
        {action && (
          <Action onPress={action.onPress}>
            <ActionLabel variant="bodyStrong" color={onSoft}>
              {action.label}
            </ActionLabel>
          </Action>
        )}
      </Texts>
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone }>`
  padding: ${spacing.md}px;
  border-radius: ${radii.control}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].soft};
`;

const Texts = styled.View`
  flex-shrink: 1;
`;

const Action = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
  margin-bottom: -${spacing.sm}px;
`;

const ActionLabel = styled(Text)`
  text-decoration-line: underline;
`;
