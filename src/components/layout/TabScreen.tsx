import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useBusinesses } from '../../state/scope';
import { sizes, spacing } from '../../theme/scales';
import { type IconAction, IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { BusinessSwitcher } from './BusinessSwitcher';
import { Page } from './Page';
import { Row } from './Row';
import { Toolbar } from './Toolbar';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  action?: IconAction;
  /** Search and filters, which stay in view while the content scrolls. */
  toolbar?: ReactNode;
  /** By default the switcher shows only when there are several businesses. */
  hasBusinessSwitcher?: boolean;
  /** Adds an "Add business" row to the switcher. */
  onAddBusiness?: () => void;
}

/** The first screen of a tab, with a plain large title. */
export function TabScreen({
  title,
  action,
  toolbar,
  hasBusinessSwitcher,
  onAddBusiness,
  children,
}: TabScreenProps) {
  const insets = useSafeAreaInsets();
  const hasSeveralBusinesses = useBusinesses().length > 1;
  return (
    <Page>
      <Header $topInset={insets.top}>
        <Titles gap="none" canWrap>
          <Title variant="title" role="heading">
            {title}
          </Title>
          {(hasBusinessSwitcher ?? hasSeveralBusinesses) && (
            <BusinessSwitcher onAddBusiness={onAddBusiness} />
          )}
        </Titles>
        {action && <IconButton {...action} />}
      </Header>
      {toolbar && <Toolbar>{toolbar}</Toolbar>}
      {children}
    </Page>
  );
}

const Header = styled(Row)<{ $topInset: number }>`
  min-height: ${sizes.touchTarget}px;
  margin-top: ${({ $topInset }) => $topInset + spacing.md}px;
  padding: 0 ${sizes.gutter}px;
`;

// A business name that does not fit beside the title moves below it.
const Titles = styled(Row)`
  flex: 1;
`;

const Title = styled(Text)`
  flex-grow: 1;
  margin: -${spacing.xs}px ${spacing.sm}px -${spacing.xs}px 0;
`;
