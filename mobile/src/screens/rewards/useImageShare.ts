import { useMutation } from '@tanstack/react-query';
import { type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';

type ImageShare = { cardRef: RefObject<View | null>; shareImage: () => void; isSharing: boolean };

/** Captures the `ShareCard` that holds `cardRef` and opens the system share sheet. */
export function useImageShare(): ImageShare {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { showError } = useToast();
  const cardRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: () => sharing.shareView(cardRef),
    onError: () => showError(t('rewards.share.failed')),
  });

  return { cardRef, shareImage: () => mutate(), isSharing: isPending };
}
