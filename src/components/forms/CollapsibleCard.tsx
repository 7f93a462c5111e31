import type { PropsWithChildren } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  get,
  useFormState,
} from 'react-hook-form';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import { Column } from '../layout/Column';
import { useDisclosure } from '../modals/useDisclosure';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CollapsibleCardProps<
  Values extends FieldValues,
> extends PropsWithChildren {
  title: string;
  /** Describes the content while the card is collapsed. */
  summary?: string;
  control: Control<Values>;
  /** An error in one of these fields expands the card. */
  fieldNames: FieldPath<Values>[];
  isInitiallyOpen?: boolean;
}

/** A card of optional fields, collapsed by default. */
export function CollapsibleCard<Values extends FieldValues>({
  title,
  summary,
  control,
  fieldNames,
  isInitiallyOpen,
  children,
}: CollapsibleCardProps<Values>) {
  const { errors } = useFormState({ control });
  const { isOpen, open, close } = useDisclosure(isInitiallyOpen);
  if (!isOpen && fieldNames.some(name => get(errors, name))) {
    open();
  }

  return (
    <Card>
      <Toggle
        aria-label={title}
        aria-expanded={isOpen}
        onPress={isOpen ? close : open}
      >
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          {!isOpen && summary !== undefined && (
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          )}
        </Column>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Toggle>
      {isOpen && children}
    </Card>
  );
}

const Toggle = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  margin: -${spacing.xs}px 0;
`;
