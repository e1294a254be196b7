import {
  AndroidConfig,
  type ConfigPlugin,
  withEntitlementsPlist,
} from "expo/config-plugins";

const UNUSED_ON_ANDROID = [
  // From Expo's template and expo-file-system.
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // From NetInfo, for the Wi-Fi network's name.
  "android.permission.ACCESS_WIFI_STATE",
  // From expo-secure-store, for values behind a fingerprint.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // From expo-notifications and its dependencies, for push messages and install tracking.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // From expo-notifications, for a count on the app's icon in each maker's launcher.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Libraries ask for what any of their features might need. This takes back what ours do not. */
const withoutUnusedPermissions: ConfigPlugin = (config) =>
  withEntitlementsPlist(
    AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_ON_ANDROID),
    (entitlements) => {
      // The reminder is local, so it needs no push entitlement.
      delete entitlements.modResults["aps-environment"];
      return entitlements;
    },
  );

export default withoutUnusedPermissions;
