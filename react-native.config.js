module.exports = {
  dependencies: {
    // iOS offers Bluetooth Classic only to certified accessories, and without
    // their protocols in Info.plist this library crashes at launch.
    'react-native-bluetooth-classic': {platforms: {ios: null}},
  },
};
