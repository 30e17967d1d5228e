import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, PressableScale } from '../../components/ui';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { useSetRouteAlerts, type Route } from '../../hooks/queries/routes';
import { getErrorMessage } from '../../services/apiError';

export function RouteAlertButton({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const setAlerts = useSetRouteAlerts(route.id);
  const isEnabled = route.alertsEnabled;

  function toggleAlerts() {
    setAlerts.mutate(!isEnabled, {
      onSuccess: ({ name, alertsEnabled }) =>
        toast.showSuccess(t(alertsEnabled ? 'routes.alerts.on' : 'routes.alerts.off', { name })),
      onError: (error) => toast.showError(getErrorMessage(error)),
    });
  }

  return (
    <PressableScale
      role="switch"
      aria-label={t('routes.alerts.named', { name: route.name })}
      aria-checked={isEnabled}
      aria-busy={setAlerts.isPending}
      onPress={toggleAlerts}
      style={styles.button}
    >
      <Icon icon={isEnabled ? BellRing : BellOff} tone={isEnabled ? 'primary' : 'secondary'} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
