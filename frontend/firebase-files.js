const { existsSync } = require('node:fs');
const path = require('node:path');

const FILES = {
  android: './google-services.json',
  ios: './GoogleService-Info.plist',
};

/** The agency's Firebase files, or null: without both, crash reporting is left out of the build. */
module.exports = Object.values(FILES).every((file) =>
  existsSync(path.join(__dirname, file)),
)
  ? FILES
  : null;
