const { withAndroidFile } = require('./androidProject');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Removes INTERNET from release builds. Debug builds need it to load their bundle from Metro. */
module.exports = function withoutAndroidInternet(config) {
  return withAndroidFile(config, 'app/src/release/AndroidManifest.xml', RELEASE_MANIFEST);
};
