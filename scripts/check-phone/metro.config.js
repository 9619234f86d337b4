// The app's own configuration, with a sample standing in for src/resolver.json.
const {join} = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const config = require('../../metro.config');

const SETTINGS = join(config.projectRoot, 'src', 'resolver.json');
const sample = join(__dirname, 'samples', `${process.env.SAMPLE}.json`);

function withSample(context) {
  const resolveRequest = (asked, name, platform) => {
    const found = context.resolveRequest(
      {...asked, resolveRequest: context.resolveRequest},
      name,
      platform,
    );
    return found.filePath === SETTINGS ? {...found, filePath: sample} : found;
  };
  return {...context, resolveRequest};
}

module.exports = mergeConfig(config, {
  resolver: {
    resolveRequest: (context, name, platform) =>
      config.resolver.resolveRequest(withSample(context), name, platform),
  },
});
