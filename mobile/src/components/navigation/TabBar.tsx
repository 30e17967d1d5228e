import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { iconSizes, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../context/ThemeContext';
import { Counter } from '../ui/Counter';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

/** Five labels share the screen's width, so they scale less than other text. */
const MAX_LABEL_FONT_SCALE = 1.1;
/** The top of the home bar's inset is empty, but Android's navigation buttons fill theirs. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

/** The `tabBar` of a tab navigator. Reads the `title`, `tabBarIcon` and `tabBarBadge` options. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options ?? {};
        const label = options.title ?? route.name;
        const isFocused = index === state.index;
        const color = isFocused ? colors.primary.text : colors.textSecondary;

        const selectTab = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        };

        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={options.tabBarAccessibilityLabel ?? label}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            <View aria-hidden>
              {options.tabBarIcon?.({ focused: isFocused, color, size: iconSizes.lg })}
              <View style={styles.counter}>
                <Counter count={Number(options.tabBarBadge ?? 0)} />
              </View>
            </View>
            <Text
              variant="caption"
              weight={isFocused ? 'bold' : 'medium'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={{ color }}
            >
              {label}
            </Text>
            <View style={[styles.underline, isFocused && styles.focusedUnderline]} />
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  // A long label widens its tab instead of being truncated.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 58,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
  },
  counter: { position: 'absolute', top: -6, left: 14, width: 40, alignItems: 'flex-start' },
  underline: { width: 24, height: 3, borderRadius: radius.full },
  focusedUnderline: { backgroundColor: colors.primary.text },
}));
