import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from '../ui/Text';

import { FieldError } from './FieldError';

type FieldFrameProps = PropsWithChildren<{
  ref?: Ref<View>;
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}>;

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  ref,
  label,
  hint,
  error,
  optional,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View ref={ref} style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="smallStrong" style={styles.label}>
          {label}
        </Text>
        {optional && (
          <Text variant="caption" tone="secondary">
            {t('common.form.optional')}
          </Text>
        )}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flexShrink: 1 },
});
