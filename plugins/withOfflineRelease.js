const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes the INTERNET permission from Android release builds.
 * `android.blockedPermissions` would also remove it from debug builds, which need it to reach Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withOfflineRelease(config) {
    // Expo has no typed mod for the manifest of a build type.
    return withDangerousMod(config, [
        'android',
        async (androidConfig) => {
            const releaseDirectory = join(androidConfig.modRequest.platformProjectRoot, 'app/src/release');
            await mkdir(releaseDirectory, { recursive: true });
            await writeFile(join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
            return androidConfig;
        },
    ]);
};
