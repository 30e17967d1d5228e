import { Children, type PropsWithChildren, type ReactElement } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).flatMap((row, index) =>
    index === 0 ? [row] : [<Divider key={`divider-${index}`} />, row],
  );
  return <Card flush>{rows}</Card>;
}
