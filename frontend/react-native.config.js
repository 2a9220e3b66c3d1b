const firebaseFiles = require('./firebase-files');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  // Linked without the agency's files, Firebase's native modules break the build.
  dependencies: firebaseFiles
    ? {}
    : {
        '@react-native-firebase/app': UNLINKED,
        '@react-native-firebase/crashlytics': UNLINKED,
      },
};
