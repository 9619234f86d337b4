const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {resolveRequest} = require('./scripts/resolverSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});
