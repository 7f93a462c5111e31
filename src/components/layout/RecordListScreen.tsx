import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { useBusinesses } from '../../state/scope';
import { sizes, spacing } from '../../theme/scales';
import { FloatingAddButton } from '../ui/FloatingAddButton';
import { BusinessSwitcher } from './BusinessSwitcher';
import { Row } from './Row';
import { StackScreen } from './StackScreen';
import { Toolbar } from './Toolbar';

interface RecordListScreenProps extends PropsWithChildren {
  title: string;
  /** Search and filters, which stay in view while the list scrolls. */
  toolbar?: ReactNode;
  addLabel: string;
  onAdd: () => void;
}

/** A pushed list of the selected businesses' records, with an add button. */
export function RecordListScreen({
  title,
  toolbar,
  addLabel,
  onAdd,

  children,
}: RecordListScreenProps) {
  const hasSeveralBusinesses = useBusinesses().length > 1;

  return (
    <StackScreen title={title}>
      {hasSeveralBusinesses && (
        <SwitcherRow>
          <BusinessSwitcher />
        </SwitcherRow>
      )}
      {toolbar && <Toolbar>{toolbar}</Toolbar>}
      {children}
      <FloatingAddButton label={addLabel} onPress={onAdd} />
    </StackScreen>
  );
}

const SwitcherRow = styled(Row)`
  margin-bottom: -${spacing.md}px;
  padding: 0 ${sizes.gutter}px;
  z-index: 1;
`;
