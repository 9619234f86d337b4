const {once} = require('node:events');
const {createServer, request} = require('node:http');
const {buffer} = require('node:stream/consumers');

/** Stands in front of a test's Odoo. It lists the calls, and can hold one. */
async function startProxy(odoo) {
  const calls = [];
  const traps = new Set();

  const forward = ({method, url, headers}, body) =>
    new Promise((resolve, reject) =>
      request(odoo.url + url, {method, headers}, resolve)
        .on('error', reject)
        .end(body),
    );

  async function waitIfTrapped(when, path) {
    const trap = [...traps].find(one => one.when === when && one.matches(path));
    if (trap) {
      traps.delete(trap);
      await new Promise(trap.spring);
    }
  }

  const server = createServer(async (incoming, outgoing) => {
    try {
      const body = await buffer(incoming);
      calls.push(incoming.url);
      await waitIfTrapped('before', incoming.url);
      const answer = await forward(incoming, body);
      const bytes = await buffer(answer);
      await waitIfTrapped('after', incoming.url);
      outgoing.writeHead(answer.statusCode, answer.headers).end(bytes);
    } catch {
      outgoing.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    calls,
    /** Holds the next call that matches, `before` or `after` Odoo has it. Resolves then, to a function that lets it go on. */
    hold: (when, matches) =>
      new Promise(spring => traps.add({when, matches, spring})),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}

module.exports = {startProxy};
