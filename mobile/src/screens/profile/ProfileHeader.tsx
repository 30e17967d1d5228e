import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '../../components/navigation';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import { Avatar, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/SessionContext';

/** `children` is the line below the user's name. */
export function ProfileHeader({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { firstName } = useUser();
  return (
    <TabHeader title={t('profile.title')} actions={<HeaderActions />}>
      <View style={styles.identity}>
        <Avatar name={firstName} size={60} onHeader />
        <View style={styles.texts}>
          <Text variant="section" weight="bold" tone="onPrimary" numberOfLines={1}>
            {firstName}
          </Text>
          {children}
        </View>
      </View>
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingBottom: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
