import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

type FormIntroductionProps = { icon: LucideIcon; title: string; message: string };

export function FormIntroduction({ icon, title, message }: FormIntroductionProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.introduction}>
      {!isShortWindow && <Illustration icon={icon} size={104} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, padding: spacing.sm },
});
