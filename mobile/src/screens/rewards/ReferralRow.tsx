import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, IconTile, ListRow, Pill } from '../../components/ui';
import type { Tone } from '../../constants/colors';
import type { Referral } from '../../hooks/queries/rewards';
import { formatDay } from '../../utils/dates';
import { formatSignedMoney } from '../../utils/money';

const STATUS_TONES: Record<Referral['status'], Tone> = {
  pending: 'warning',
  rewarded: 'success',
  not_eligible: 'neutral',
  account_deleted: 'neutral',
};

export function ReferralRow({ referral }: { referral: Referral }): ReactElement {
  const { t } = useTranslation();
  const { firstName, status, rewardedAt, joinedAt, bonusCents } = referral;

  return (
    <ListRow
      leading={
        firstName ? <Avatar name={firstName} /> : <IconTile icon={UserX} tone="neutral" round />
      }
      title={firstName || t('rewards.referrals.formerMember')}
      subtitle={
        status === 'rewarded'
          ? formatDay(rewardedAt ?? joinedAt)
          : t(`rewards.referrals.detail.${status}`)
      }
      value={bonusCents === null ? undefined : formatSignedMoney(bonusCents)}
      valueTone="success"
      trailing={
        <Pill tone={STATUS_TONES[status]} label={t(`rewards.referrals.status.${status}`)} />
      }
    />
  );
}
