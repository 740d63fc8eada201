const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@rules/(.*)$": "<rootDir>/supabase/functions/_shared/rules/$1",
};

const untranspiled = [
  "@?react-native",
  "@?expo",
  "@shopify/flash-list",
  "standard-navigation",
  "p-(limit|retry|timeout)",
  "yocto-queue",
  "is-network-error",
  "d3-",
  "fast-check",
  "pure-rand",
];

const babel = ["babel-jest", { presets: ["babel-preset-expo"] }];

const shared = {
  moduleNameMapper,
  roots: ["app", "src", "dev", "tests", "supabase"].map((folder) => `<rootDir>/${folder}`),
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** @param {string} name */
const inNode = (name) => ({
  ...shared,
  displayName: name,
  testMatch: [`<rootDir>/tests/${name}/**/*.test.ts`],
  testEnvironment: "<rootDir>/tests/support/zoneEnvironment.js",
  transform: { "\\.[jt]sx?$": babel },
  setupFiles: [
    "<rootDir>/tests/support/nativeStorage.ts",
    "<rootDir>/tests/support/headlessPhone.ts",
  ],
});

/** @param {string} platform */
const onPhone = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/tests/native/**/*.test.ts?(x)"],
  testEnvironment: "<rootDir>/tests/support/phoneEnvironment.js",
  transform: { "\\.mjs$": babel },
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: [
    "<rootDir>/tests/support/nativeStorage.ts",
    "<rootDir>/tests/support/nativeViews.tsx",
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [inNode("unit"), inNode("server"), inNode("phone"), onPhone("ios"), onPhone("android")],
};
