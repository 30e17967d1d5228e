import DoorOpen from 'lucide-react-native/icons/door-open';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, Notice, SkeletonList, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useContactActions } from '../../hooks/useContactActions';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Schema } from '../../services/api';
import { formatTown } from '../../utils/addresses';

type RecipientCardProps = {
  /** Null until the details have loaded. */
  recipient: Schema<'Recipient'> | null;
};

export function RecipientCard({ recipient }: RecipientCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { callPhone, openNavigation } = useContactActions();

  if (!recipient) {
    return isOffline ? (
      <Notice tone="warning" message={t('deliveries.active.addressUnavailable')} />
    ) : (
      <SkeletonList variant="row" count={2} />
    );
  }
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={recipient.firstName} />
        <View style={styles.texts}>
          <Text variant="cardTitle">{recipient.firstName}</Text>
          <Text selectable>{recipient.address}</Text>
          <Text variant="small" tone="secondary">
            {formatTown(recipient)}
          </Text>
        </View>
      </View>
      {recipient.accessNotes ? (
        <Notice tone="neutral" icon={DoorOpen} message={recipient.accessNotes} />
      ) : null}
      <View style={styles.actions}>
        <Button
          compact
          variant="secondary"
          icon={Phone}
          label={t('deliveries.active.call')}
          onPress={() => callPhone(recipient.phone)}
          style={styles.action}
        />
        <Button
          compact
          variant="secondary"
          icon={Navigation}
          label={t('deliveries.active.navigate')}
          onPress={() => openNavigation(recipient)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
