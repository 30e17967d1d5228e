import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import type { TownSuggestion } from '../../../hooks/queries/towns';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';

type TownChoicesProps = {
  towns: TownSuggestion[];
  showsPostalCode: boolean;
  onSelect: (town: TownSuggestion) => void;
};

export function TownChoices({ towns, showsPostalCode, onSelect }: TownChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="small" tone="secondary" aria-live="polite">
        {t(showsPostalCode ? 'map.address.suggestions' : 'map.address.chooseTown')}
      </Text>
      <View style={styles.chips}>
        {towns.map((town) => (
          <Chip
            key={`${town.postalCode} ${town.name}`}
            label={showsPostalCode ? `${town.postalCode} ${town.name}` : town.name}
            onPress={() => onSelect(town)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
