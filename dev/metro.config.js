const { getDefaultConfig } = require("expo/metro-config");

const appConfig = require("../apps/mobile/metro.config");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.resolver.resolveRequest = appConfig.resolver.resolveRequest;

module.exports = config;
