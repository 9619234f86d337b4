const {existsSync} = require('node:fs');
const {delimiter, join} = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LOOPBACK = ['127.0.0.1', 'localhost'];

const chromiumOnPath = () =>
  NAMES.flatMap(name =>
    (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name)),
  ).find(existsSync);

/** With no executable found, Playwright uses its own. */
const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || chromiumOnPath(),
  // A stray request is reported, and gets nowhere.
  args: [
    '--no-proxy-server',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK.join(', EXCLUDE ')}`,
  ],
};

const PHONE = {viewport: {width: 390, height: 844}, locale: 'en-GB'};

/** A list that fills with uncaught errors and with requests to other hosts. */
function watchForProblems(context) {
  const problems = [];
  context.on('weberror', event =>
    problems.push(event.error().stack || String(event.error())),
  );
  context.on('request', request => {
    const {protocol, hostname} = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK.includes(hostname)) {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });
  return problems;
}

module.exports = {launchOptions, PHONE, watchForProblems};
