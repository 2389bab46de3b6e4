// Read by Jest. Metro uses Expo's default, which is the same preset.
module.exports = { presets: ['babel-preset-expo'] };
