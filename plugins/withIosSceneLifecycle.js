const { withAppDelegate, withInfoPlist } = require('expo/config-plugins');

const TEMPLATE_DECLARATION = 'class AppDelegate: ExpoAppDelegate {';
const SCENE_DECLARATION = 'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {';
const WINDOW_STARTUP_BLOCK = /#if os\(iOS\) \|\| os\(tvOS\)\s+window = UIWindow[^#]+#endif\n+/;

const SCENE_MANIFEST = {
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
            { UISceneConfigurationName: 'Default Configuration', UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
    },
};

/**
 * Expo's scene delegate creates the window and starts React Native, so the app delegate must not.
 *
 * @param {string} source
 * @returns {string}
 */
function migrateAppDelegate(source) {
    const migratedSource = source.replace(TEMPLATE_DECLARATION, SCENE_DECLARATION).replace(WINDOW_STARTUP_BLOCK, '');
    if (!migratedSource.includes(SCENE_DECLARATION) || migratedSource.includes('startReactNative')) {
        throw new Error('withIosSceneLifecycle: AppDelegate.swift does not match the Expo SDK 57 template.');
    }
    return migratedSource;
}

/**
 * Adopts UIKit's scene life cycle, without which an app built with Xcode 27 fails to launch.
 * The template adopts it from Expo SDK 58, so delete this plugin in that upgrade.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIosSceneLifecycle(config) {
    const configWithManifest = withInfoPlist(config, (plistConfig) => {
        plistConfig.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
        return plistConfig;
    });
    return withAppDelegate(configWithManifest, (iosConfig) => {
        iosConfig.modResults.contents = migrateAppDelegate(iosConfig.modResults.contents);
        return iosConfig;
    });
};
