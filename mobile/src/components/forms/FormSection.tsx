import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

type FormSectionProps = PropsWithChildren<{
  title?: string;
  description?: string;
  icon?: LucideIcon;
}>;

/** A card of related fields. */
export function FormSection({
  title,
  description,
  icon,
  children,
}: FormSectionProps): ReactElement {
  return (
    <Card style={styles.section}>
      {title ? (
        <View style={styles.header}>
          {icon && <IconTile icon={icon} size={36} />}
          <View style={styles.texts}>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            {description ? (
              <Text variant="small" tone="secondary">
                {description}
              </Text>
            ) : null}
          </View>
        </View>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
