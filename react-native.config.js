module.exports = {
  dependencies: {
    // Only its iCloud key-value store is used. Its Android side serves Google Drive.
    'react-native-cloud-storage': { platforms: { android: null } },
  },
};
