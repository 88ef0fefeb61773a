// Each phone backs up to its own cloud, so neither links the other's library.
// Google sign-in also has an Expo module, which package.json excludes.
module.exports = {
  dependencies: {
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
    'react-native-cloud-storage': { platforms: { android: null } },
  },
};
