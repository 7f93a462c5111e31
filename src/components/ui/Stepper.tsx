import type { PropsWithChildren } from 'react';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { IconButton } from './IconButton';

interface StepperProps extends PropsWithChildren {
  previousLabel: string;
  nextLabel: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** The name of the current item, between previous and next buttons. */
export function Stepper({
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext = true,
  onStep,
  children,
}: StepperProps) {
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        color="positive"
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Column gap="none" isFlexible>
        {children}
      </Column>
      <IconButton
        icon="chevron-right"
        color="positive"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
