import { Children, type PropsWithChildren } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of a few rows with dividers between them. A long list uses `CardSegment`. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
