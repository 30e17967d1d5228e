import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { Card, SectionTitle, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';
import type { Dashboard } from '../../hooks/queries/rewards';
import { formatMoney, formatRoundedMoney } from '../../utils/money';
import { formatMonth } from '../../utils/plainDates';

const CHART_HEIGHT = 108;
const BAR_WIDTH_RATIO = 0.72;
/** The top of the scale relative to the tallest bar, which leaves space for its label. */
const SCALE_RATIO = 1.2;
/** The screen's gutter and the card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;

const labelProps = {
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

export function EarningsChart({ months }: { months: Dashboard['monthlyEarnings'] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chartWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const columnWidth = chartWidth / months.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const barGap = columnWidth - barWidth;
  const maxCents = Math.max(100, ...months.map(({ earnedCents }) => earnedCents));
  const description = months
    .map(({ month, earnedCents }) => `${formatMonth(month, 'long')} ${formatMoney(earnedCents)}`)
    .join(', ');

  const bars = months.map(({ earnedCents }, index): barDataItem => {
    const isCurrent = index === months.length - 1;
    return {
      value: earnedCents,
      frontColor: isCurrent ? colors.primary.solid : colors.primarySoft,
      topLabelContainerStyle: { width: columnWidth, left: -barGap / 2 },
      topLabelComponent: () => (
        <Text
          {...labelProps}
          tone={isCurrent ? 'default' : 'secondary'}
          weight={isCurrent ? 'bold' : 'regular'}
          style={styles.amount}
        >
          {formatRoundedMoney(earnedCents)}
        </Text>
      ),
    };
  });

  return (
    <Card>
      <SectionTitle
        title={t('rewards.dashboard.monthlyEarnings')}
        right={
          <Text variant="small" tone="secondary">
            {t('rewards.dashboard.monthCount', { count: months.length })}
          </Text>
        }
      />
      <View accessible role="img" aria-label={description}>
        {/* Padding replaces `initialSpacing`, which the chart applies twice. */}
        <View style={{ paddingLeft: barGap / 2 }}>
          <BarChart
            data={bars}
            width={chartWidth - barGap / 2}
            height={CHART_HEIGHT}
            maxValue={maxCents * SCALE_RATIO}
            minHeight={3}
            barWidth={barWidth}
            barBorderRadius={8}
            spacing={barGap}
            initialSpacing={0}
            endSpacing={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        </View>
        <View style={styles.months}>
          {months.map(({ month }) => (
            <Text key={month} {...labelProps} tone="secondary" style={styles.month}>
              {formatMonth(month, 'short')}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { marginBottom: spacing.xs },
  months: { flexDirection: 'row' },
  month: { flex: 1 },
});
