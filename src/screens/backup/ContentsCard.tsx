import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { ValueRow } from '../../components/ui/ValueRow';
import {
  type BooksContents,
  SUMMARIZED_TABLES,
} from '../../services/storage/repositories/booksContents';

interface ContentsCardProps {
  title: string;
  subtitle?: string;
  contents: BooksContents;
}

export function ContentsCard({
  title,
  subtitle,
  contents: { businessNames, rowCounts },
}: ContentsCardProps) {
  const { t } = useTranslation();
  const tableNames = SUMMARIZED_TABLES.filter(
    name => name === 'transactions' || rowCounts[name] > 0,
  );
  return (
    <Card title={title} subtitle={subtitle} gap="md">
      <ValueRow
        label={t('backup.contents.businesses', { count: businessNames.length })}
        value={businessNames.join(', ') || t('common.none')}
      />
      {tableNames.map(name => (
        <ValueRow
          key={name}
          label={t(`backup.contents.${name}`)}
          value={t('backup.contents.rowCount', { value: rowCounts[name] })}
        />
      ))}
    </Card>
  );
}
