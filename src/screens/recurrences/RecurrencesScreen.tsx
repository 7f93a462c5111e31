import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { CardList } from '../../components/lists/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingAddButton } from '../../components/ui/FloatingAddButton';
import { useRecurrences } from '../../state/recurrences';
import { useBusinesses } from '../../state/scope';
import { useAppNavigation } from '../navigation';
import { RecurrenceRow } from './RecurrenceRow';

/** Lists every business, because a notice about any of them leads here. */
export function RecurrencesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const businesses = useBusinesses();
  const query = useRecurrences(businesses.map(business => business.id));
  return (
    <StackScreen
      title={t('more.Recurrences.title')}
      subtitle={
        businesses.length > 1 ? t('common.allBusinesses') : businesses[0].name
      }
    >
      <QueryContent query={query}>
        {recurrences => (
          <CardList
            hasFloatingButton
            data={recurrences}
            keyExtractor={recurrence => recurrence.id}
            renderItem={({ item }) => <RecurrenceRow recurrence={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="repeat"
                title={t('recurrences.empty.title')}
                message={t('recurrences.empty.message')}
              />
            }
          />
        )}
      </QueryContent>
      <FloatingAddButton
        label={t('recurrences.add')}
        onPress={() => navigation.navigate('RecurrenceEditor', {})}
      />
    </StackScreen>
  );
}
