module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    // Paper's plugin bundles only the parts that are imported.
    plugins: ["@lingui/babel-plugin-lingui-macro", "react-native-paper/babel"],
    // Jest runs CommonJS, where a lazy import has to become a require.
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
  };
};
