const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Evaluates each module on first use, which keeps Reanimated and the road data out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// @hookform/resolvers requires the CommonJS build, which would put a second copy in the bundle.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport || moduleName === "react-hook-form";
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
