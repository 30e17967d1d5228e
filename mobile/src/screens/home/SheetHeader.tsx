import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, OptionSheet, Text } from '../../components/ui';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { createStyles } from '../../context/ThemeContext';
import type { SortOrder } from '../../hooks/queries/search';

type SheetHeaderProps = {
  title: string;
  isExpanded: boolean;
  sort: SortOrder;
  onToggle: () => void;
  onSortSelect: (sort: SortOrder) => void;
};

const SORT_OPTIONS = [
  { value: 'closest', icon: MapPin },
  { value: 'soonest', icon: Clock },
  { value: 'gain', icon: TrendingUp },
] as const;

/** The grip, the result count and the sort button. Pressing the count is an alternative to dragging. */
export function SheetHeader({
  title,
  isExpanded,
  sort,
  onToggle,
  onSortSelect,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSortOpen, setIsSortOpen] = useState(false);

  return (
    <View style={styles.header}>
      <View style={styles.grip} />
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          accessibilityHint={t(isExpanded ? 'home.showMap' : 'home.showList')}
          onPress={onToggle}
          style={styles.title}
        >
          <Text variant="cardTitle" aria-live="polite">
            {title}
          </Text>
        </Pressable>
        <Button
          compact
          variant="text"
          icon={ArrowDownUp}
          label={t(`home.sort.${sort}.label`)}
          aria-label={t('home.sort.current', { order: t(`home.sort.${sort}.label`) })}
          onPress={() => setIsSortOpen(true)}
        />
      </View>
      <OptionSheet
        visible={isSortOpen}
        title={t('home.sort.title')}
        options={SORT_OPTIONS.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`home.sort.${value}.label`),
          description: t(`home.sort.${value}.description`),
        }))}
        value={sort}
        onSelect={onSortSelect}
        onClose={() => setIsSortOpen(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  header: { paddingTop: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginRight: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.inputBorder,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
