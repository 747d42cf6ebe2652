const { withAndroidFile } = require('./withAndroidFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

/**
 * Removes from Android release builds the permissions that debug builds need for Metro and the
 * developer menu. `android.blockedPermissions` in app.json removes the others from every build.
 */
module.exports = function withoutReleasePermissions(config) {
  return withAndroidFile(config, 'app/src/release/AndroidManifest.xml', RELEASE_MANIFEST);
};
