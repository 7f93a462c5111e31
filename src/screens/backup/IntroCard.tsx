import type { PropsWithChildren } from 'react';
import { Row } from '../../components/layout/Row';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Text } from '../../components/ui/Text';
import type { Tone } from '../../theme/colors';

interface IntroCardProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  heading: string;
  message: string;
}

/** Describes the screen's action. */
export function IntroCard({
  icon,
  tone,
  heading,
  message,
  children,
}: IntroCardProps) {
  return (
    <Card gap="md">
      <Row gap="md">
        <IconCircle icon={icon} color={tone} />
        <Text variant="heading" role="heading">
          {heading}
        </Text>
      </Row>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}
