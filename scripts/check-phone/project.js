const {existsSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {DOMParser} = require('@xmldom/xmldom');

const ROOT = join(__dirname, '..', '..');

/** A file's text, one character to a byte, or '' if it is missing. */
const readProjectFile = path =>
  existsSync(join(ROOT, path)) ? readFileSync(join(ROOT, path), 'latin1') : '';

/** Each element of that name, as an object of its attributes. */
function elements(xml, tag) {
  if (!xml) {
    return [];
  }
  const errorHandler = (_level, message) => {
    throw new Error(message);
  };
  const document = new DOMParser({errorHandler}).parseFromString(
    xml,
    'text/xml',
  );
  return Array.from(document.getElementsByTagName(tag), element => ({
    ...Object.fromEntries(
      Array.from(element.attributes, ({name, value}) => [name, value]),
    ),
    text: element.textContent,
    parent: element.parentNode.nodeName,
  }));
}

const withoutComments = code => code.replace(/^\s*(\/\/|#(?!import)).*$/gm, '');

/** What the native projects must agree with. */
function appFacts(read) {
  const device = name => read(`packages/core/src/device/${name}`);
  return {
    ...JSON.parse(read('app.json')),
    redirectScheme: device('authorize.ts').match(/REDIRECT_URI = '(.+):/)[1],
    notificationIcon: device('notifier.ts').match(/smallIcon: '(.+)'/)[1],
  };
}

/** From `{rule: whether it holds}` to the rules that are broken. */
const broken = rules => Object.keys(rules).filter(rule => !rules[rule]);

module.exports = {
  ROOT,
  readProjectFile,
  elements,
  withoutComments,
  appFacts,
  broken,
};
