// These two serve Android only, so they stay out of the iOS app.
const androidOnly = {platforms: {ios: null}};

module.exports = {
  dependencies: {
    'react-native-background-actions': androidOnly,
    'react-native-permissions': androidOnly,
  },
};
