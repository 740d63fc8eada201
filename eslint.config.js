const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TOOLING = {
  regex: "(^|/)(dev|tests|bench)/",
  message: "Nothing that ships imports tooling.",
};
const ROUTES = { regex: "(^|/)app/", message: "Imports run app → components → lib → rules." };
const COMPONENTS = { regex: "(^|/)components/", message: ROUTES.message };
const DATA = {
  regex: "^(@supabase/|expo-sqlite)",
  message: "Only src/lib touches Supabase or SQLite.",
};
const ZONES = {
  regex: "^dayjs/plugin/timezone",
  message: "It is wrong on Hermes. Use the device's zone.",
};
const ANYTHING = {
  regex: "^(?!\\./)",
  message: "The phone and Deno both run the rules, so they import only each other.",
};

/** @type {(files: string, ...patterns: object[]) => import("eslint").Linter.Config} */
const forbid = (files, ...patterns) => ({
  files: [files],
  rules: { "no-restricted-imports": ["error", { patterns: [TOOLING, ZONES, ...patterns] }] },
});

const HERMES = "Hermes lacks this on at least one phone.";

module.exports = defineConfig([
  globalIgnores([".cache", ".expo", ".tools", "android", "ios", "dist", "test-results"]),
  expo,
  { files: ["*.js", "**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["tests/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "ExpressionStatement > CallExpression[callee.object.name='fc']",
          message: "Await it, or the test passes before the property is checked.",
        },
      ],
    },
  },
  forbid("app/**", DATA),
  forbid("src/components/**", ROUTES, DATA),
  forbid("src/{lib,types}/**", ROUTES, COMPONENTS),
  forbid("supabase/functions/**", {
    regex: "^@|(^|/)src/",
    message: "Functions import only from their own folder.",
  }),
  forbid("supabase/functions/_shared/rules/**", ANYTHING),
  {
    files: ["supabase/functions/**"],
    rules: { "import/no-unresolved": ["error", { ignore: ["^npm:"] }] },
  },
  {
    files: ["app/**", "src/**", "supabase/functions/_shared/rules/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...[
          "MemberExpression[property.name=/^(toSorted|formatToParts|formatRange)$/]",
          "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
          "Property[key.name=/^(signDisplay|notation|compactDisplay)$/]",
          "CallExpression[callee.property.name='format'] > :matches(CallExpression[callee.name='BigInt'], Literal[bigint])",
        ].map((selector) => ({ selector, message: HERMES })),
        {
          selector: "MemberExpression[property.name='admin']",
          message: "The app never uses Auth's admin API.",
        },
      ],
    },
  },
]);
