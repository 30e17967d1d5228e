import { defineConfig } from '@playwright/test';

import { createBaseConfig } from '../stack/config';
import type { PhoneOptions } from '../support/test';

export default defineConfig<PhoneOptions>(createBaseConfig({ demoData: true }), {
  timeout: 300_000,
  use: { deviceScaleFactor: 2, insets: { top: 47, bottom: 34 } },
  projects: [
    { name: 'english', metadata: { isPrimary: true } },
    {
      name: 'french',
      use: {
        locale: 'fr-FR',
        viewport: { width: 360, height: 640 },
        insets: { top: 24, bottom: 0 },
      },
    },
    { name: 'large-text', use: { fontScale: 1.3 } },
  ],
});
