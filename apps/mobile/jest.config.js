const TRANSFORMED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "uuid",
  "n2words",
  "csv-stringify",
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: "react-native-worklets/jest/resolver",
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
    // Compiled already, and a fifth of all the code that the tests load.
    "/node_modules/react-native/Libraries/Renderer/implementations/",
  ],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFilesAfterEnv: ["<rootDir>/src/testing/set-up.ts"],
});

module.exports = {
  projects: [project("ios"), project("android")],
  maxWorkers: "100%",
  testTimeout: 60_000,
};
