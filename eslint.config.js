const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test-support/**", "e2e/**"];
const PHONE_FILES = ["apps/mobile/src/**", "packages/*/src/**", "dev/src/**"];
const APP = "./apps/mobile/src";

/** Hermes lacks these, or takes their behaviour from the device. A browser test would not notice. */
const hermesRules = {
  "no-restricted-properties": [
    "error",
    ...[
      "toSorted",
      "groupBy",
      "fromAsync",
      "withResolvers",
      "localeCompare",
      "toLocaleString",
      "toLocaleDateString",
      "toLocaleLowerCase",
      "toLocaleUpperCase",
    ].map((property) => ({ property, message: "It is missing or device-dependent on Hermes." })),
  ],
  "no-restricted-globals": ["error", "Intl", "localStorage", "navigator", "window"],
};

const themeRules = {
  "no-restricted-syntax": [
    "error",
    {
      selector: "Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]",
      message: "Take colours from the palette in @yolluk/tokens.",
    },
    {
      selector: "MemberExpression[object.name='StyleSheet'][property.name='create']",
      message: "Use defineStyles, which follows the theme.",
    },
    {
      selector: "Property[key.name='textTransform']",
      message: "textTransform follows the device's locale. Use toUpperCase from @/i18n.",
    },
  ],
};

/** Imports point one way: routes, features, then data and components, then packages. */
const importZones = [
  { target: ["./apps", "./packages"], from: ["./dev", "./e2e", "./bench"] },
  { target: "./packages", from: "./apps" },
  { target: `${APP}/!(app)/**`, from: `${APP}/app/**` },
  { target: `${APP}/!(app|features)/**`, from: `${APP}/features/**` },
  { target: `${APP}/!(app|features|data)/**`, from: `${APP}/data/**` },
  { target: `${APP}/data/**`, from: `${APP}/components/**` },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/expo-env.d.ts", "test-results/"]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } },
    },
    rules: { "import/no-restricted-paths": ["error", { zones: importZones }] },
  },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  { files: PHONE_FILES, ignores: [...TEST_FILES, "**/*.json"], rules: hermesRules },
  {
    files: ["apps/mobile/src/**/*.{ts,tsx}", "dev/src/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "**/theme/defineStyles.ts"],
    rules: themeRules,
  },
  {
    files: ["packages/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "expo", "expo-*", "@expo/*", "@react-native*/*"] },
      ],
    },
  },
  prettierConfig,
]);
