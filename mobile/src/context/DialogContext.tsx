import {
  createContext,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, type DialogContent } from '../components/ui/Dialog';

type ConfirmOptions = DialogContent & {
  confirmLabel: string;
  cancelLabel?: string;
  /** Draws the confirm button in red, and defaults `tone` to 'error'. */
  destructive?: boolean;
};

type ResultOptions = DialogContent & { closeLabel?: string };

export type DialogApi = {
  /** Resolves to true on the confirm button; to false on the cancel button or Android back. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Shows an outcome with one button, and resolves when it closes. */
  showResult: (options: ResultOptions) => Promise<void>;
};

type DialogRequest = { resolve: (isConfirmed: boolean) => void } & (
  { kind: 'confirm'; options: ConfirmOptions } | { kind: 'result'; options: ResultOptions }
);

const DialogContext = createContext<DialogApi | null>(null);

/** Shows the requested dialogs one at a time, in request order. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<DialogRequest[]>([]);

  const api = useMemo<DialogApi>(() => {
    const enqueueRequest = (request: DialogRequest) => setQueue((items) => [...items, request]);
    return {
      confirm: (options) =>
        new Promise((resolve) => enqueueRequest({ kind: 'confirm', options, resolve })),
      showResult: (options) =>
        new Promise((resolve) =>
          enqueueRequest({ kind: 'result', options, resolve: () => resolve() }),
        ),
    };
  }, []);

  function renderDialog(request: DialogRequest): ReactElement {
    const closeDialog = (isConfirmed: boolean) => {
      setQueue((items) => items.filter((item) => item !== request));
      request.resolve(isConfirmed);
    };
    const dismissDialog = () => closeDialog(false);

    if (request.kind === 'result') {
      const { closeLabel = t('common.ok'), ...content } = request.options;
      return (
        <Dialog
          {...content}
          actions={[{ label: closeLabel, variant: 'primary', onPress: dismissDialog }]}
          onDismiss={dismissDialog}
        />
      );
    }

    const { confirmLabel, cancelLabel, destructive, tone, ...content } = request.options;
    return (
      <Dialog
        {...content}
        tone={tone ?? (destructive ? 'error' : 'primary')}
        actions={[
          {
            label: confirmLabel,
            variant: destructive ? 'danger' : 'primary',
            onPress: () => closeDialog(true),
          },
          {
            label: cancelLabel ?? t('common.cancel'),
            variant: 'secondary',
            onPress: dismissDialog,
          },
        ]}
        onDismiss={dismissDialog}
      />
    );
  }

  return (
    <DialogContext value={api}>
      {children}
      {queue[0] && renderDialog(queue[0])}
    </DialogContext>
  );
}

export function useDialog(): DialogApi {
  const api = use(DialogContext);
  if (!api) {
    throw new Error('useDialog must be called inside DialogProvider.');
  }
  return api;
}
