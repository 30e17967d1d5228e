import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> &
  Omit<SwitchProps, 'label'>;

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Switch label={row.title} value={value} onChange={onChange} disabled={disabled}>
        <ListRow {...row} />
      </Switch>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.lg } });
