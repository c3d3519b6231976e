import { createPlaywrightConfig } from '../support/config';

export default createPlaywrightConfig(4174, { testMatch: 'capture.ts', workers: '100%', reporter: 'dot' });
