const { AndroidConfig } = require('expo/config-plugins');
const writeAndroidFile = require('./writeAndroidFile.cjs');

const NEEDED = ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK', 'VIBRATE'];

// Asked for by Expo's template, expo-file-system and Notifee's core, and unused by this app.
const DROPPED = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'USE_FULL_SCREEN_INTENT',
  'SCHEDULE_EXACT_ALARM',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'ACCESS_NOTIFICATION_POLICY',
];

const fullName = (name) => `android.permission.${name}`;

// For release builds only: a debug build needs the network to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
${DROPPED.map((name) => `  <uses-permission android:name="${fullName(name)}" tools:node="remove" />`).join('\n')}
</manifest>
`;

module.exports = (config) =>
  writeAndroidFile(
    AndroidConfig.Permissions.withPermissions(config, NEEDED.map(fullName)),
    'release/AndroidManifest.xml',
    RELEASE_MANIFEST,
  );
