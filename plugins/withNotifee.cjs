const { withProjectBuildGradle } = require('expo/config-plugins');
const writeAndroidFile = require('./writeAndroidFile.cjs');

// Notifee ships no config plugin, and its core library lies in a Maven folder of its package.
const REPOSITORY = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

// Android draws a notification's icon in one colour: a speech bubble.
const ICON = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M3,4h18v13H11l-5,4v-4H3z" />
</vector>
`;

// The icon is named only from JavaScript, so resource shrinking would drop it.
const KEEP = `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_reminder" />
`;

module.exports = (config) => {
  writeAndroidFile(config, 'main/res/drawable/ic_reminder.xml', ICON);
  writeAndroidFile(config, 'main/res/raw/reminder_keep.xml', KEEP);
  return withProjectBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(REPOSITORY)) mod.modResults.contents += REPOSITORY;
    return mod;
  });
};
