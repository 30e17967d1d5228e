import { z } from 'zod';

import { i18n } from '../../locales/i18n';

export const MAX_REASON_LENGTH = 500;

export const reasonSchema = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('agent.reason.required') });
