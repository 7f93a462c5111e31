import { Children, type PropsWithChildren } from 'react';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

interface MenuCardProps extends PropsWithChildren {
  title?: string;
}

/** A group of rows with a line between each pair. */
export function MenuCard({ title, children }: MenuCardProps) {
  return (
    <Card title={title} gap="xs">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
