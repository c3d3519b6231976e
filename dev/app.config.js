const { name, slug, scheme, version, orientation } = require('../app.json').expo;

// The rest of app.json configures native builds, and its relative paths do not resolve from this directory.
module.exports = {
    name,
    slug,
    scheme,
    version,
    orientation,
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    web: { favicon: require.resolve('../assets/favicon.png') },
};
