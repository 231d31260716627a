const expoPreset = (options) => [
  "babel-preset-expo",
  { jsxImportSource: "nativewind", ...options },
];

const FOR_HERMES = { unstable_transformProfile: "hermes-stable" };

/** What Metro arranges for a phone: Hermes's syntax, and modules that run only when used. */
const UNDER_JEST = [
  // Jest runs CommonJS, where a lazy import has to become a require.
  { presets: [expoPreset(FOR_HERMES)], plugins: ["@babel/plugin-transform-dynamic-import"] },
  { test: /node_modules/, presets: [expoPreset({ ...FOR_HERMES, lazyImports: () => true })] },
];

module.exports = (api) => ({
  presets: [expoPreset(), "nativewind/babel"],
  // Paper's plugin bundles only the parts that are imported.
  plugins: ["@lingui/babel-plugin-lingui-macro", "react-native-paper/babel"],
  overrides: api.env("test") ? UNDER_JEST : [],
});
