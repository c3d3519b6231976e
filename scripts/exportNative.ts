// Exports the iOS and Android bundles of the production entry to dist/, and fails if either holds a dev/ module.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const PRODUCTION_MODULE = '/src/services/billing/storeBilling.ts';
// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

function listBundledSources(platform: string): string[] {
    const directory = join('dist/_expo/static/js', platform);
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap((fileName): string[] => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

const platformFlags = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
execSync(`expo export ${platformFlags} --source-maps ${bytecodeFlag}`, { stdio: 'inherit' });

for (const platform of PLATFORMS) {
    const sources = listBundledSources(platform);
    // Confirms the path format that the dev/ check relies on.
    if (!sources.includes(PRODUCTION_MODULE)) throw new Error(`The ${platform} source map does not list ${PRODUCTION_MODULE}`);
    const devSources = sources.filter((source) => source.startsWith('/dev/'));
    if (devSources.length > 0) throw new Error(`The ${platform} bundle holds dev/ modules: ${devSources.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
