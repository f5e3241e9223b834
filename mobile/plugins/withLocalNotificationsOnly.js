const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

// Gradle merges these in from Firebase Messaging and ShortcutBadger.
const PUSH_AND_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// A free Apple developer account cannot sign an app that has this entitlement.
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

// Otherwise the Firebase project that Crashlytics needs would also register each phone for push.
function disablePushRegistration(config) {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const application = getMainApplicationOrThrow(config.modResults);
  addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
  return config;
}

/**
 * Turns off the remote push and the icon badges of expo-notifications. List it before that plugin,
 * because Expo applies changes in reverse order.
 */
module.exports = function withLocalNotificationsOnly(config) {
  config = withEntitlementsPlist(config, removePushEntitlement);
  config = withAndroidManifest(config, disablePushRegistration);
  return AndroidConfig.Permissions.withBlockedPermissions(config, PUSH_AND_BADGE_PERMISSIONS);
};
