import { useAccountPreference } from './useAccountPreference';

type LocationConsent = {
  /** When the user last accepted the disclosure: null if not, undefined while it loads. */
  consentedAt: number | null | undefined;
  giveConsent: () => void;
  withdrawConsent: () => void;
};

/** The deliverer's choice to share their position while they carry an order. */
export function useLocationConsent(): LocationConsent {
  const [consentedAt, setConsentedAt] = useAccountPreference<number>('locationConsentedAt');
  return {
    consentedAt,
    giveConsent: () => setConsentedAt(Date.now()),
    withdrawConsent: () => setConsentedAt(null),
  };
}
