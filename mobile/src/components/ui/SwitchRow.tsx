import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> &
  Omit<SwitchProps, 'label'>;

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      trailing={<Switch label={row.title} value={value} onChange={onChange} disabled={disabled} />}
    />
  );
}
