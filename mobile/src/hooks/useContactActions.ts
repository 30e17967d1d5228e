import { useTranslation } from 'react-i18next';

import { useDevice } from '../context/DeviceContext';
import { useToast } from '../context/ToastContext';
import { type Address, formatAddress } from '../utils/addresses';
import { formatPhone } from '../utils/phone';

type ContactActions = {
  callPhone: (phone: string) => void;
  openNavigation: (destination: Address) => void;
};

/** Hands over to the phone and maps apps, and reports when the phone has no such app. */
export function useContactActions(): ContactActions {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const { showError } = useToast();
  return {
    callPhone(phone) {
      linking
        .callPhone(phone)
        .catch(() => showError(t('deliveries.active.callFailed', { phone: formatPhone(phone) })));
    },
    openNavigation(destination) {
      linking
        .openNavigation(formatAddress(destination))
        .catch(() => showError(t('deliveries.active.navigationFailed')));
    },
  };
}
