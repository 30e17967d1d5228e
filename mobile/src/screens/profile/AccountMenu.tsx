import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Car from 'lucide-react-native/icons/car';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components/ui';
import { useDialog } from '../../context/DialogContext';
import { useSession, useUser } from '../../context/SessionContext';

import { LanguageRow } from './LanguageRow';

/** The account's row cards, for the body of a `Screen`. `children` are rows shown first. */
export function AccountMenu({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { signOut } = useSession();
  const { role } = useUser();
  const isDeliverer = role === 'deliverer';

  async function confirmLogout(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      icon: LogOut,
      title: t('profile.logout.title'),
      message: t('profile.logout.message'),
      confirmLabel: t('profile.logout.confirm'),
    });
    if (isConfirmed) signOut();
  }

  return (
    <>
      <RowGroup>
        {children}
        <ListRow
          icon={isDeliverer ? Car : UserRound}
          tone="success"
          title={t(isDeliverer ? 'profile.menu.dataAndVehicle' : 'profile.personalData.title')}
          onPress={() => navigation.navigate('PersonalData')}
        />
        <ListRow
          icon={Bell}
          title={t('profile.menu.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {role !== 'agent' && (
          <ListRow
            icon={LifeBuoy}
            title={t('profile.menu.help')}
            onPress={() => navigation.navigate('Help')}
          />
        )}
      </RowGroup>

      <RowGroup>
        <LanguageRow />
        <ListRow
          icon={FileText}
          tone="neutral"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon={ShieldCheck}
          tone="neutral"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>

      <RowGroup>
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t('profile.menu.logout')}
          chevron={false}
          onPress={confirmLogout}
        />
        {isDeliverer && (
          <ListRow
            icon={Trash}
            tone="error"
            title={t('profile.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </RowGroup>
    </>
  );
}
