const { transformIgnorePatterns } = require("jest-expo/jest-preset");

module.exports = {
  // With an empty cache, the first render compiles the whole app.
  testTimeout: 240_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ["<rootDir>/test-support/setup.js"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@test/(.*)$": "<rootDir>/test-support/$1",
    },
    // These two dependencies are published as ES modules only.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(flatqueue|p-timeout|"),
    ),
  })),
};
