module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro and Vite implement import(), which loads the lazy screens; Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
