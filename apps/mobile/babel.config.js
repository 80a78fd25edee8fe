module.exports = function createBabelConfig(api) {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  if (!isWeb) return { presets: ["babel-preset-expo"] };

  // By default each worklet also carries its source text, which only a phone runs.
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
  };
};
