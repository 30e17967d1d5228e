import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Gradient, Logo, PressableScale, Text } from '../../components/ui';
import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { createStyles } from '../../context/ThemeContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { ScreenProps } from '../../navigation/types';

import { DeliveryArtwork } from './artwork/DeliveryArtwork';
import { RouteArtwork } from './artwork/RouteArtwork';
import { WalletArtwork } from './artwork/WalletArtwork';

const SLIDES = [
  { name: 'deliver', Artwork: DeliveryArtwork },
  { name: 'routes', Artwork: RouteArtwork },
  { name: 'wallet', Artwork: WalletArtwork },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const pager = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  // Every slide takes the height of the tallest text, so that the gradient ends at one line.
  const [textHeight, setTextHeight] = useState(0);

  function showNextSlide(): void {
    pager.current?.scrollTo({ x: ((slideIndex + 1) % SLIDES.length) * width });
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom + spacing.lg }]}>
      <View style={[styles.slides, { paddingTop: insets.top + spacing.sm }]}>
        <Gradient style={[styles.gradient, { bottom: textHeight }]} />
        <View style={styles.header}>
          <Logo />
          <Button
            label={t('auth.welcome.skip')}
            variant="onPrimaryText"
            compact
            onPress={() => navigation.navigate('SignUp')}
          />
        </View>
        <ScrollView
          ref={pager}
          testID="welcome-slides"
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {SLIDES.map(({ name, Artwork }, index) => (
            <View key={name} aria-hidden={index !== slideIndex} style={[styles.slide, { width }]}>
              <View aria-hidden style={styles.artwork}>
                <Artwork />
              </View>
              <View
                onLayout={({ nativeEvent: { layout } }) =>
                  setTextHeight((tallestHeight) => Math.max(tallestHeight, layout.height))
                }
                style={[styles.texts, { minHeight: textHeight }]}
              >
                <Text
                  role="heading"
                  variant={isShortWindow ? 'title' : 'hero'}
                  align="center"
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {t(`auth.welcome.${name}.title`)}
                </Text>
                <Text
                  tone="secondary"
                  align="center"
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {t(`auth.welcome.${name}.message`)}
                </Text>
              </View>
            </View>
          ))}
        </ScrollView>
      </View>

      <PressableScale
        aria-label={t('auth.welcome.nextSlide', { position: slideIndex + 1, total: SLIDES.length })}
        onPress={showNextSlide}
        style={styles.dots}
      >
        {SLIDES.map(({ name }, index) => (
          <View key={name} style={[styles.dot, index === slideIndex && styles.currentDot]} />
        ))}
      </PressableScale>
      <View style={styles.actions}>
        <Button label={t('auth.signUp.submit')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          label={t('auth.login.submit')}
          variant="secondary"
          onPress={() => navigation.navigate('Login')}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  slides: { flex: 1 },
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  slide: { height: '100%' },
  artwork: { flex: 1, marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingTop: spacing.xxl },
  dots: {
    minHeight: MIN_TARGET_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xxl,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.inputBorder },
  currentDot: { width: 24, backgroundColor: colors.primary.text },
  actions: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingTop: spacing.xs },
}));
