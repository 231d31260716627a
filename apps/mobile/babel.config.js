module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    // Bundles only the parts of Paper that are imported.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
