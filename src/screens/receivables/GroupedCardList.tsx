import { type ReactElement, useMemo } from 'react';
import styled from 'styled-components/native';
import { Row } from '../../components/layout/Row';
import { CardList } from '../../components/lists/CardList';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme/scales';

interface Section<Item> {
  title: string;
  value?: string;
  items: Item[];
}

interface GroupedCardListProps<Item> {
  /** A section without items is omitted. */
  sections: Section<Item>[];
  renderItem: (item: Item) => ReactElement;
  header: ReactElement | null;
  emptyState: ReactElement | null;
  scrollResetKey?: string;
}

type ListRow<Item> =
  { kind: 'heading'; section: Section<Item> } | { kind: 'item'; item: Item };

function flattenSections<Item>(sections: Section<Item>[]): ListRow<Item>[] {
  return sections
    .filter(section => section.items.length > 0)
    .flatMap(section => [
      { kind: 'heading' as const, section },
      ...section.items.map(item => ({ kind: 'item' as const, item })),
    ]);
}

/** A virtualized list of card rows under headings. */
export function GroupedCardList<Item>({
  sections,
  renderItem,
  header,
  emptyState,
  scrollResetKey,
}: GroupedCardListProps<Item>) {
  const rows = useMemo(() => flattenSections(sections), [sections]);
  return (
    <CardList
      data={rows}
      scrollResetKey={scrollResetKey}
      getItemType={row => row.kind}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: row }) =>
        row.kind === 'item' ? (
          renderItem(row.item)
        ) : (
          <Heading canWrap>
            <Text variant="heading" role="heading">
              {row.section.title}
            </Text>
            <Text variant="bodyStrong" color="textSecondary">
              {row.section.value}
            </Text>
          </Heading>
        )
      }
    />
  );
}

const Heading = styled(Row)`
  justify-content: space-between;
  padding: ${spacing.sm}px 0;
`;
