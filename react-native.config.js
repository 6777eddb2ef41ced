module.exports = {
  dependencies: {
    // iOS scans with AVFoundation, and ML Kit does not link on Apple-silicon simulators.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // Sign in with Apple is offered on iOS only.
    '@invertase/react-native-apple-authentication': {
      platforms: { android: null },
    },
  },
};
