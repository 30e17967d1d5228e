import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';

export function LegalConsent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.consent}>
      <Text variant="small" tone="secondary" align="center">
        {t('legal.consent')}
      </Text>
      <View style={styles.links}>
        <Button
          label={t('legal.terms.title')}
          variant="text"
          compact
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          label={t('legal.privacy.title')}
          variant="text"
          compact
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  consent: { paddingTop: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
