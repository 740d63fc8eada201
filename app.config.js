const { version } = require("./package.json");

const APP_ID = "club.purser.app";
const BRAND = "#00527a";

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Purser",
  slug: "purser",
  scheme: "purser",
  version,
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription: "Purser takes one selfie, so that your club can check who you are.",
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND },
    // The cache holds a whole statement, and is rebuilt from the server anyway.
    allowBackup: false,
    permissions: ["android.permission.CAMERA", "android.permission.POST_NOTIFICATIONS"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-router", { asyncRoutes: false, sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND, defaultChannel: "default" },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: "#ffffff" },
    ],
  ],
};
