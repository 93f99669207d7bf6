import { Children, type PropsWithChildren } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

interface Props extends PropsWithChildren {
  /** For a sheet, whose background has the card's colour. */
  isOutlined?: boolean;
}

/** A card of a few rows with dividers between them. A long list uses `CardSegment`. */
export function ListCard({ isOutlined = false, children }: Props) {
  return (
    <Card className={isOutlined ? 'border border-border' : ''}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
