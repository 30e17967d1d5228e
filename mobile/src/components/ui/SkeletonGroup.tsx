import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../constants/theme';

/** Wraps skeletons so that screen readers announce them once, as loading. */
export function SkeletonGroup({ style, ...props }: ViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      {...props}
      style={[styles.group, style]}
    />
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
