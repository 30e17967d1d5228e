import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './e2e/stack/config';

export default defineConfig({ ...createBaseConfig({ demoData: false }), testDir: 'e2e/tests' });
