const ICON_TABLE = 'packages/ui/src/theme/icons.ts';

const UNWANTED = {
  'Preview code':
    /^preview\/|node_modules\/(react-native-web|react-dom|pdfjs-dist|idb-keyval)\//,
  'Server code':
    /^packages\/(demo-erp|demo-odoo|erp-check|gateway|server)\/|node_modules\/(fastify|oidc-provider)\//,
  'A web twin': /^(?!node_modules\/).*\.web\.\w+$/,
  'Test code':
    /^(test|e2e|bench)\/|\/__tests__\/|node_modules\/(@testing-library|fast-check)\//,
  'A moment locale': /node_modules\/moment\/(.*\/)?(locale\/|[^/]*locales)/,
  'A zod locale': /zod\/v4\/locales\/(?!en\.js)/,
  'All of lodash': /node_modules\/lodash\/lodash\.js/,
  'A second Redux Toolkit': /toolkit\/dist\/cjs\//,
  'A whole icon set':
    /node_modules\/(bootstrap-icons|@iconify-json|@iconify\/json)\//,
};

/** An icon is in use when the app's code has its name as a string. */
function unusedIcons(modules) {
  const table = modules.get(ICON_TABLE)?.match(/const icons = \{(.*?)\}/s);
  if (!table) {
    return [`The table of icons was not found in ${ICON_TABLE}`];
  }
  const appCode = [...modules]
    .filter(([path]) => !path.includes('node_modules/') && path !== ICON_TABLE)
    .map(([, code]) => code)
    .join();
  return table[1]
    .match(/\w+/g)
    .filter(name => !new RegExp(`['"]${name}['"]`).test(appCode))
    .map(name => `The icon "${name}" is bundled but never used`);
}

/** `modules` maps each bundled file's path, relative to the project, to its source. */
const bundleProblems = modules => [
  ...Object.entries(UNWANTED).flatMap(([what, pattern]) => {
    const path = [...modules.keys()].find(name => pattern.test(name));
    return path ? [`${what} is bundled: ${path}`] : [];
  }),
  ...unusedIcons(modules),
];

module.exports = {bundleProblems};
