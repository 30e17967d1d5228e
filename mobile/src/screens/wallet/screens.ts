import type { ScreenGroup } from '../../navigation/types';

import { BankAccountScreen } from './BankAccountScreen';
import { TransferScreen } from './TransferScreen';
import { TransferStatusScreen } from './TransferStatusScreen';

export type WalletParamList = {
  BankAccount: undefined;
  Transfer: undefined;
  TransferStatus: { transactionId: string };
};

export const walletScreens: ScreenGroup<WalletParamList> = {
  BankAccount: BankAccountScreen,
  Transfer: TransferScreen,
  TransferStatus: TransferStatusScreen,
};
