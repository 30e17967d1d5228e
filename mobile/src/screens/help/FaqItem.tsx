import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { FadeInView } from '../../components/ui/FadeInView';
import { createStyles } from '../../context/ThemeContext';
import type { FaqEntry } from '../../hooks/queries/faq';

export function FaqItem({ entry }: { entry: FaqEntry }): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Text
          variant="bodyStrong"
          tone={isExpanded ? 'primary' : 'default'}
          style={styles.question}
        >
          {entry.question}
        </Text>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          tone={isExpanded ? 'primary' : 'secondary'}
        />
      </Pressable>
      {isExpanded && (
        <FadeInView style={styles.answer}>
          <Text tone="secondary">{entry.answer}</Text>
        </FadeInView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  pressed: { backgroundColor: colors.neutral.tint },
  question: { flex: 1 },
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, marginTop: -spacing.xs },
}));
