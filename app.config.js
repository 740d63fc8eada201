/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Purser",
  slug: "purser",
  scheme: "purser",
  orientation: "portrait",
  userInterfaceStyle: "light",
  web: { output: "single" },
  plugins: [["expo-router", { asyncRoutes: false }]],
};
