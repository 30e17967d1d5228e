import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useTheme } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';

const CIRCLE_SIZE = 36;
const STATUS_TONES = { done: 'success', current: 'primary', pending: 'neutral' } as const;

type StepIndicatorProps = {
  steps: readonly { label: string; icon: LucideIcon }[];
  /** The steps before this index are done; `steps.length` marks them all as done. */
  currentIndex: number;
};

function getStepStatus(index: number, currentIndex: number): keyof typeof STATUS_TONES {
  if (index < currentIndex) {
    return 'done';
  }
  return index === currentIndex ? 'current' : 'pending';
}

export function StepIndicator({ steps, currentIndex }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="list" style={styles.steps}>
      {steps.map(({ label, icon }, index) => {
        const status = getStepStatus(index, currentIndex);
        const tone = STATUS_TONES[status];
        const borderColor = status === 'pending' ? colors.inputBorder : colors[tone].text;
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={t(`common.step.${status}`, { label })}
            style={styles.step}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.line,
                  status !== 'pending' && styles.doneLine,
                  index === 0 && styles.hiddenLine,
                ]}
              />
              <View style={[styles.circle, { borderColor, backgroundColor: colors[tone].tint }]}>
                <Icon icon={status === 'done' ? Check : icon} tone={tone} />
              </View>
              <View
                style={[
                  styles.line,
                  status === 'done' && styles.doneLine,
                  index === steps.length - 1 && styles.hiddenLine,
                ]}
              />
            </View>
            <Text variant="captionStrong" tone={tone} align="center">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  steps: { flexDirection: 'row', paddingBottom: spacing.xs },
  step: { flex: 1, gap: 6 },
  track: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.divider },
  doneLine: { backgroundColor: colors.success.text },
  hiddenLine: { opacity: 0 },
}));
