import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

type EmptyStateAction = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
};

type EmptyStateProps = {
  icon?: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  /** A smaller illustration and padding, for a sheet or a section of a screen. */
  compact?: boolean;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  compact = false,
  children,
}: EmptyStateProps): ReactElement {
  const isDense = useIsShortWindow() || compact;
  return (
    <View
      style={[
        styles.container,
        !compact && styles.full,
        isDense ? styles.densePadding : styles.padding,
      ]}
    >
      {icon && <Illustration icon={icon} tone={tone} size={isDense ? 96 : 144} />}
      <Text
        role="heading"
        variant={compact ? 'cardTitle' : 'section'}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text variant={compact ? 'small' : 'body'} tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} compact={compact} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  full: { flexGrow: 1 },
  padding: { paddingVertical: spacing.xxl },
  densePadding: { paddingVertical: spacing.md },
  title: { marginTop: spacing.sm },
  action: { alignSelf: 'center', minWidth: 180, maxWidth: '100%', marginTop: spacing.md },
});
