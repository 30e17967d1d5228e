import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { PagedList } from '../../components/data/PagedList';
import { Screen, StackHeader } from '../../components/navigation';
import { Button, EmptyState, RowGroupItem, SectionTitle, SkeletonList } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useReferrals } from '../../hooks/queries/rewards';

import { ReferralCodeCard } from './ReferralCodeCard';
import { ReferralRow } from './ReferralRow';
import { ReferralSteps } from './ReferralSteps';
import { useReferralCodeActions } from './useReferralCodeActions';

export function ReferralsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReferrals();
  const { shareCode } = useReferralCodeActions();
  const referrals = query.data?.results ?? [];

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('rewards.referrals.title')} />}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      footer={<Button icon={Share2} label={t('rewards.referrals.invite')} onPress={shareCode} />}
    >
      <PagedList
        query={query}
        items={referrals}
        keyExtractor={(referral) => referral.id}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <View style={styles.section}>
            <ReferralCodeCard />
            {referrals.length > 0 && <SectionTitle title={t('rewards.referrals.listTitle')} />}
          </View>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === referrals.length - 1}>
            <ReferralRow referral={item} />
          </RowGroupItem>
        )}
        skeleton={<SkeletonList variant="row" count={2} />}
        empty={
          <View style={styles.section}>
            <ReferralSteps />
            <EmptyState
              compact
              icon={Users}
              tone="accent"
              title={t('rewards.referrals.empty.title')}
              message={t('rewards.referrals.empty.message')}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, paddingBottom: spacing.md } });
