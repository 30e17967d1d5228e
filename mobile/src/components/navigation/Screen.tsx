import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use, useCallback, useRef, useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import { createStyles } from '../../context/ThemeContext';
import { FLOATING_BUTTON_SIZE } from '../ui/FloatingButton';

import { ScrollToViewContext } from './ScrollToViewContext';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** The space kept between the focused input and the keyboard, enough for its error message. */
const FOCUSED_INPUT_MARGIN = 48;
const SCROLL_TARGET_MARGIN = 64;

type ScreenProps = {
  header?: ReactNode;
  /** A full-width strip between the header and the body. */
  banner?: ReactNode;
  /** The main actions, fixed above the home bar and the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Pass false when the body is a list or a map: it then fills the screen, with no padding. */
  scroll?: boolean;
  /** Enables pull to refresh on the scrolling body. */
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Screen({
  header,
  banner,
  footer,
  floatingButton,
  scroll = true,
  onRefresh,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - SCROLL_TARGET_MARGIN, 0) }),
    );
  }, []);

  const bodyInset = footer ? 0 : bottomInset;
  const floatingButtonSpace = floatingButton ? FLOATING_BUTTON_SIZE + spacing.lg : 0;

  const floatingView = floatingButton ? (
    <View style={[styles.floatingButton, { bottom: bodyInset + spacing.lg }]}>
      {floatingButton}
    </View>
  ) : null;

  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    >
      {footer}
    </View>
  ) : null;

  if (!scroll) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.screen}
      >
        {header}
        {banner}
        <View style={[styles.body, contentStyle]}>
          {children}
          {floatingView}
        </View>
        {footerView}
      </KeyboardAvoidingView>
    );
  }

  return (
    <View style={styles.screen}>
      {header}
      {banner}
      <View style={styles.body}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={(footer ? footerHeight - bottomInset : 0) + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={styles.scrollContent}
        >
          <View
            ref={contentRef}
            style={[
              styles.content,
              { paddingBottom: bodyInset + floatingButtonSpace + spacing.lg },
              contentStyle,
            ]}
          >
            <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
          </View>
        </KeyboardAwareScrollView>
        {floatingView}
      </View>
      <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
        {footerView}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  floatingButton: { position: 'absolute', right: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
