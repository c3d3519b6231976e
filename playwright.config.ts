import { createPlaywrightConfig } from './e2e/support/config';

export default createPlaywrightConfig(4173, { testDir: 'e2e', testMatch: '*.spec.ts' });
