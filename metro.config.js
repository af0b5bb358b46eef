const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// NativeWind's default rem is 14, which would shrink Tailwind's 4 dp spacing scale.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
