module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod, htmlparser2 and @streamparser/json publish `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
