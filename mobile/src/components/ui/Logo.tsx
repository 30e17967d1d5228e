import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

type LogoProps = { tone?: 'onPrimary' | 'primary'; size?: number };

export function Logo({ tone = 'onPrimary', size = 24 }: LogoProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.logo, { gap: size / 3 }]}>
      <Icon icon={ShoppingBag} size={size * 1.125} tone={tone} />
      <Text
        weight="extrabold"
        tone={tone}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size, lineHeight: size * 1.25 }}
      >
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ logo: { flexDirection: 'row', alignItems: 'center' } });
