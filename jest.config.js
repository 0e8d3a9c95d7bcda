const { availableParallelism } = require("node:os");

const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "uuid",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/preview/package.json"],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
    // Jest has no XMLHttpRequest, so real HTTP needs the Node build of axios.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupEnvironment.js"],
  };
}

module.exports = {
  globalSetup: "<rootDir>/tests/support/startFakeApi.js",
  globalTeardown: "<rootDir>/tests/support/stopFakeApi.js",
  // The default is one worker on two cores, and more than the one fake API can serve on many.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 240_000,
  projects: [
    createProject("ios", ["<rootDir>/{src,dev,tests}/**/*.test.js"]),
    // Pure unit tests do not depend on the platform. Android repeats the acceptance checks, the
    // device adapters and the components, whose file names start with a capital letter.
    createProject("android", [
      "<rootDir>/tests/acceptance/**/*.test.js",
      "<rootDir>/src/services/**/*.test.js",
      "<rootDir>/src/**/[A-Z]*.test.js",
    ]),
  ],
};
