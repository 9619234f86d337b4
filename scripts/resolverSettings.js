const {Buffer} = require('node:buffer');
const {readFileSync} = require('node:fs');
const {isIP} = require('node:net');
const {basename} = require('node:path');

const isPin = pin =>
  typeof pin === 'string' &&
  pin.length === 44 &&
  Buffer.from(pin, 'base64').subarray(0, 32).toString('base64') === pin;

// iOS pins only a name under a real suffix, so an IP address or `localhost` will not do.
function isResolverUrl(text) {
  if (typeof text !== 'string' || /[\s?#@]/.test(text) || !URL.canParse(text)) {
    return false;
  }
  const {protocol, hostname} = new URL(text);
  return protocol === 'https:' && hostname.includes('.') && !isIP(hostname);
}

function resolverProblems({url, pins}) {
  const pinsAreFine =
    Array.isArray(pins) && pins.every(isPin) && new Set(pins).size >= 2;
  return [
    !isResolverUrl(url) &&
      '"url" to the resolver’s https address, such as "https://resolver.example.com"',
    !pinsAreFine &&
      '"pins" to two or more different key pins (base64 SHA-256, 44 characters each)',
  ].filter(Boolean);
}

/** Metro's resolver, except that it keeps unusable settings out of a release bundle. */
function resolveRequest(context, name, platform) {
  const found = context.resolveRequest(context, name, platform);
  if (!context.dev && basename(name) === 'resolver.json') {
    const settings = JSON.parse(readFileSync(found.filePath, 'utf8'));
    const problems = resolverProblems(settings);
    if (problems.length > 0) {
      throw new Error(
        `A release build needs a resolver. In src/resolver.json, set ${problems.join(', and ')}. See docs/building-for-phones.md.`,
      );
    }
  }
  return found;
}

module.exports = {resolverProblems, resolveRequest};
