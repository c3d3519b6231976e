const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Sets the maximum size of AsyncStorage's Android database, which defaults to 6 MB. No space is reserved.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ maxSizeMb: number }>}
 */
module.exports = function withAsyncStorageSize(config, { maxSizeMb }) {
    return withGradleProperties(config, (gradleConfig) => {
        gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(maxSizeMb),
        );
        return gradleConfig;
    });
};
