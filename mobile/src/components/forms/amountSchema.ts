import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { parseAmount } from '../../utils/money';

/** Converts the text of a `MoneyField` to positive cents. Add limits with `.pipe(z.number())`. */
export const amountSchema = z.string().transform((text, context) => {
  const amount = parseAmount(text);
  if (!amount.ok) {
    context.addIssue({ code: 'custom', message: i18n.t(`common.amount.${amount.reason}`) });
    return z.NEVER;
  }
  return amount.cents;
});
