module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    // Bundles only the parts of Paper that are imported.
    plugins: ["react-native-paper/babel"],
    // Jest runs CommonJS, where a lazy import has to become a require.
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
  };
};
