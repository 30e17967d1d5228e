import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';

import { Text } from './Text';

type SectionTitleProps = { title: string; right?: ReactNode; style?: StyleProp<ViewStyle> };

export function SectionTitle({ title, right, style }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
