import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Tone } from '../../constants/colors';
import type { Transaction } from '../../hooks/queries/wallet';

export type TransferStatus = 'failed' | 'paid' | 'pending';

export const TRANSFER_APPEARANCES: Record<TransferStatus, { tone: Tone; icon: LucideIcon }> = {
  pending: { tone: 'primary', icon: Clock },
  paid: { tone: 'success', icon: Check },
  failed: { tone: 'error', icon: Undo2 },
};

/** Narrows the status of a withdrawal, which is never 'available'. */
export function getTransferStatus({ status }: Transaction): TransferStatus {
  return status === 'available' ? 'pending' : status;
}
