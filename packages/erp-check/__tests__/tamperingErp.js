import {once} from 'node:events';
import {createServer} from 'node:https';
import {buffer} from 'node:stream/consumers';
import {URL} from 'node:url';
import {checkErp} from '../src/checkErp';
import {startDemoTarget} from '../src/demoTarget';
import {makeCertificates} from './certificates';

const isJson = type => /json/.test(type ?? '');

/**
 * The demo ERP behind an HTTPS proxy. A tampering applies to the calls that match `on`,
 * and may alter the `request` on its way in and the `reply` on its way out.
 */
export async function startTamperingErp() {
  const demo = await startDemoTarget();
  const {origin: inner, port: innerPort} = new URL(demo.target.resolverUrl);
  const tls = makeCertificates();
  const calls = [];
  let tampering;

  async function relay(incoming) {
    const line = `${incoming.method} ${incoming.url}`;
    const {authorization, 'content-type': type} = incoming.headers;
    calls.push({line, authorization});
    const tamper = tampering?.on.test(line) ? tampering : {};

    const sent = await buffer(incoming);
    const request = {
      url: new URL(incoming.url.replace(/%3A\d+$/, `:${innerPort}`), inner),
      authorization,
      json: isJson(type)
        ? JSON.parse(String(sent).replaceAll(origin, inner))
        : undefined,
    };
    tamper.request?.(request, demo);
    const response = await fetch(request.url.href, {
      method: incoming.method,
      headers: {
        ...(type && {'content-type': type}),
        ...(request.authorization && {authorization: request.authorization}),
      },
      body: sent.length ? (JSON.stringify(request.json) ?? sent) : undefined,
    });

    const bytes = Buffer.from(await response.arrayBuffer());
    const reply = {
      status: response.status,
      headers: {'content-type': response.headers.get('content-type') ?? ''},
      bytes,
    };
    if (isJson(reply.headers['content-type'])) {
      reply.json = JSON.parse(String(bytes).replaceAll(inner, origin));
      reply.json.origins?.[0].pins.push(tls.pins.server, tls.pins.spare);
    }
    tamper.reply?.(reply, request);
    return reply;
  }

  const server = createServer(tls, async (incoming, outgoing) => {
    const {status, headers, json, bytes} = await relay(incoming);
    outgoing.writeHead(status, headers).end(JSON.stringify(json) ?? bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `https://127.0.0.1:${server.address().port}`;
  const target = {...demo.target, resolverUrl: `${origin}/resolver`};

  return {
    target,
    tls,
    calls,
    office: demo.office,
    tamperWith(next) {
      tampering = next;
      calls.length = 0;
    },
    /** The verdicts by rule, with a fresh pending item to decide. */
    async check(only, changes) {
      const testRecords = {
        ...target.testRecords,
        approvalId: demo.office.routeDocument({}).id,
      };
      const verdicts = {};
      await checkErp(
        {...target, ca: tls.ca, testRecords, ...changes},
        ({rule, outcome, reason}) => (verdicts[rule] = `${outcome}: ${reason}`),
        only,
      );
      return verdicts;
    },
    async stop() {
      server.close();
      tls.remove();
      await demo.stop();
    },
  };
}
