import type { ScreenGroup } from '../../navigation/types';

import { TransferScreen } from './TransferScreen';
import { TransferStatusScreen } from './TransferStatusScreen';

export type WalletParamList = {
  Transfer: undefined;
  TransferStatus: { transactionId: string };
};

export const walletScreens: ScreenGroup<WalletParamList> = {
  Transfer: TransferScreen,
  TransferStatus: TransferStatusScreen,
};
