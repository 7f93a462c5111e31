import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { QueryContent } from '../../components/layout/QueryContent';
import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { StackScreen } from '../../components/layout/StackScreen';
import { CardList } from '../../components/lists/CardList';
import { joinDetails } from '../../components/lists/joinDetails';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useItemDetails, useMovementPages } from '../../state/items';
import { type ScreenProps, useAppNavigation } from '../navigation';
import { MovementRow } from './detail/MovementRow';
import { SalesCard } from './detail/SalesCard';
import { StockCard } from './detail/StockCard';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = route.params;
  const pagesQuery = useMovementPages(id);

  return (
    <ScreenLoader query={useItemDetails(id)}>
      {item => (
        <StackScreen
          title={item.name}
          subtitle={joinDetails([t(`inventory.kinds.${item.kind}`), item.sku])}
          action={{
            icon: 'pencil-outline',
            label: t('inventory.edit'),
            onPress: () => navigation.navigate('ItemEditor', { id }),
          }}
        >
          <QueryContent query={pagesQuery}>
            {pages => (
              <CardList
                data={pages.flatMap(page => page.rows)}
                keyExtractor={movement => movement.id}
                renderItem={({ item: movement }) => (
                  <MovementRow movement={movement} />
                )}
                onEndReached={pagesQuery.loadNextPage}
                onEndReachedThreshold={1}
                ListHeaderComponent={
                  <Column>
                    {item.isArchived && (
                      <Notice
                        tone="neutral"
                        icon="archive-outline"
                        message={t('inventory.archivedNotice')}
                      />
                    )}
                    {item.kind === 'physical' && <StockCard item={item} />}
                    <SalesCard item={item} />
                    <Text variant="figure" role="heading">
                      {t('inventory.movements.title')}
                    </Text>
                  </Column>
                }
              />
            )}
          </QueryContent>
        </StackScreen>
      )}
    </ScreenLoader>
  );
}
