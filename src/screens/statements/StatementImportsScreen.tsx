import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { QueryContent } from '../../components/layout/QueryContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { CardList } from '../../components/lists/CardList';
import { Text } from '../../components/ui/Text';
import { useScope } from '../../state/scope';
import { useStatementImports } from '../../state/statements';
import { ChooseFileCard } from './history/ChooseFileCard';
import { PastImportRow } from './history/PastImportRow';

export function StatementImportsScreen() {
  const { t } = useTranslation();
  const query = useStatementImports(useScope().businessIds);
  return (
    <StackScreen title={t('statements.title')}>
      <QueryContent query={query}>
        {imports => (
          <CardList
            data={imports}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <PastImportRow key={item.id} statementImport={item} />
            )}
            ListHeaderComponent={
              <Column gap="xl">
                <ChooseFileCard />
                {imports.length > 0 && (
                  <Text variant="heading" role="heading">
                    {t('statements.history.title')}
                  </Text>
                )}
              </Column>
            }
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
