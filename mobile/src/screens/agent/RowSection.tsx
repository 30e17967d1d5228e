import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup, SectionTitle } from '../../components/ui';
import { spacing } from '../../constants/theme';

/** A title and a card of rows. Renders nothing without rows. */
export function RowSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionTitle title={title} style={styles.title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.xs } });
