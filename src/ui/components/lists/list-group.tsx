import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from '../layout/card';
import { Separator } from './separator';

/** A card with a separator between its direct children. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
