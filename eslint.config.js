const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const DEV_IMPORT = { group: ["**/dev/**"], message: "Release code must not import from dev/." };
const SCREEN_IMPORT = { group: ["**/screens/**"], message: "Only navigation imports screens." };
const BARREL_IMPORT = {
  regex: "^date-fns$",
  message: "Import date-fns/<function>: Metro would bundle the whole library.",
};

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "server/.venv", "src/api/schema.d.ts"]),
  expoConfig,
  {
    // Without a type checker, these rules are what detects a misspelled import.
    rules: {
      "import/default": "error",
      "import/named": "error",
      "import/no-named-as-default-member": "off",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["index.js", "src/**"],
    ignores: ["**/*.test.js"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORT, BARREL_IMPORT] }] },
  },
  {
    files: ["src/{api,components,documents,i18n,offline,services,stores,styles,utils}/**"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [DEV_IMPORT, BARREL_IMPORT, SCREEN_IMPORT] }],
    },
  },
  {
    files: ["*.config.js", "dev/**", "e2e/**", "tests/**", "**/*.test.js"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["tests/**", "**/*.test.js"],
    languageOptions: { globals: globals.jest },
  },
]);
