import Cake from 'lucide-react-native/icons/cake';
import Car from 'lucide-react-native/icons/car';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { Screen, StackHeader } from '../../components/navigation';
import { ListRow, RowGroup, SectionTitle } from '../../components/ui';
import { useUser } from '../../context/SessionContext';
import type { ScreenProps } from '../../navigation/types';
import { formatMoney } from '../../utils/money';
import { formatPhone } from '../../utils/phone';
import { formatPlainDate } from '../../utils/plainDates';

import { ExportDataRow } from './ExportDataRow';

export function PersonalDataScreen({ navigation }: ScreenProps<'PersonalData'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isDeliverer = user.role === 'deliverer';

  return (
    <Screen
      header={<StackHeader title={t('profile.personalData.title')} />}
      banner={<OfflineBanner />}
    >
      <RowGroup>
        <ListRow
          icon={UserRound}
          title={t('auth.fields.firstName')}
          subtitle={user.firstName}
          onPress={() => navigation.navigate('ChangeName')}
        />
        {user.birthDate ? (
          <ListRow
            icon={Cake}
            tone="accent"
            title={t('auth.fields.birthDate')}
            subtitle={formatPlainDate(user.birthDate)}
          />
        ) : null}
        {isDeliverer && (
          <ListRow
            icon={Car}
            tone="success"
            title={t('profile.vehicle.title')}
            subtitle={t('profile.vehicle.summary', {
              vehicle: user.vehicleDescription || t('profile.vehicle.car'),
              cost: formatMoney(user.fuelCostCentsPerKm),
            })}
            onPress={() => navigation.navigate('Vehicle')}
          />
        )}
      </RowGroup>

      <SectionTitle title={t('profile.personalData.security')} />
      <RowGroup>
        <ListRow
          icon={Mail}
          title={t('auth.fields.email')}
          subtitle={user.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        {isDeliverer && (
          <ListRow
            icon={Smartphone}
            title={t('auth.fields.phone')}
            subtitle={formatPhone(user.phone)}
            onPress={() => navigation.navigate('ChangePhone')}
          />
        )}
        <ListRow
          icon={Lock}
          title={t('profile.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>

      <SectionTitle title={t('profile.personalData.yourData')} />
      <RowGroup>
        <ExportDataRow />
      </RowGroup>
    </Screen>
  );
}
