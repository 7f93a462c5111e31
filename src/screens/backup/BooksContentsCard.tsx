import { QueryContent } from '../../components/layout/QueryContent';
import { useBooksContents } from '../../state/backup';
import { ContentsCard } from './ContentsCard';

interface BooksContentsCardProps {
  title: string;
}

/** What the books on this phone hold. */
export function BooksContentsCard({ title }: BooksContentsCardProps) {
  return (
    <QueryContent query={useBooksContents()}>
      {contents => <ContentsCard title={title} contents={contents} />}
    </QueryContent>
  );
}
