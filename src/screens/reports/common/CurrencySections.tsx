import type { ReactNode } from 'react';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Badge } from '../../../components/ui/Badge';
import type { CurrencyGroup } from '../../../domain/business';

interface CurrencySectionsProps<Section> {
  sections: Section[];
  children: (section: Section) => ReactNode;
}

/** Repeats its content for each base currency, and names them when there are several. */
export function CurrencySections<Section extends { group: CurrencyGroup }>({
  sections,
  children,
}: CurrencySectionsProps<Section>) {
  return sections.map(section => {
    const { currency } = section.group;
    return (
      <Column key={currency} role="group" aria-label={currency}>
        {sections.length > 1 && (
          <Row>
            <Badge label={currency} />
          </Row>
        )}
        {children(section)}
      </Column>
    );
  });
}
