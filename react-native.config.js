module.exports = {
  // `npx react-native-asset@2.3.0` links these into both native projects.
  assets: ['./assets/fonts', './assets/licenses'],
  dependencies: {
    // Sign in with Apple is iOS only; the Android module is a WebView flow.
    '@invertase/react-native-apple-authentication': {
      platforms: { android: null },
    },
  },
};
