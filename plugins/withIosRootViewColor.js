const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * @param {string} color
 * @returns {string}
 */
function formatUiColor(color) {
    const match = /^#([0-9a-f]{2})([0-9a-f]{2})([0-9a-f]{2})$/i.exec(color);
    if (!match) {
        throw new Error(`withIosRootViewColor: color must have the form #RRGGBB, but is "${color}".`);
    }
    const [red, green, blue] = match.slice(1).map((channel) => `${parseInt(channel, 16)}.0 / 255`);
    return `UIColor(red: ${red}, green: ${green}, blue: ${blue}, alpha: 1)`;
}

/**
 * Colors the iOS root view, which is otherwise white in light mode and shows between the splash and the first screen.
 * `ios.backgroundColor` does the same, but only with the expo-system-ui package.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ color: string }>}
 */
module.exports = function withIosRootViewColor(config, { color }) {
    return withAppDelegate(config, (iosConfig) => {
        iosConfig.modResults.contents = CodeGenerator.mergeContents({
            src: iosConfig.modResults.contents,
            newSrc: [
                '  override func customize(_ rootView: UIView) {',
                '    super.customize(rootView)',
                `    rootView.backgroundColor = ${formatUiColor(color)}`,
                '  }',
            ].join('\n'),
            tag: 'root-view-color',
            anchor: /Extension point for config-plugins/,
            offset: 1,
            comment: '//',
        }).contents;
        return iosConfig;
    });
};
