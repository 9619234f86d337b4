import {readFile} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import type {Defaults} from './api/erp';
import {buildErp} from './buildErp';
import {Refusal} from '@companion/server';
import {createSignInService} from './signIn/signInService';

const LOOPBACK_NAMES = ['127.0.0.1', 'localhost'];

function servePreview(app: FastifyInstance, root: string, run: string) {
  app.register(fastifyStatic, {root, index: false});
  const pages = {'/': '', '/app/': 'app', '/app': 'app'};
  for (const [url, folder] of Object.entries(pages)) {
    app.get(url, async (_, reply) => {
      // The page learns which run this is, so that it can drop what an earlier one stored.
      const html = await readFile(join(root, folder, 'index.html'), 'utf8');
      return reply
        .type('text/html')
        .header('Cache-Control', 'no-store')
        .send(html.replace('DEMO_RUN', run));
    });
  }
}

interface ServerOptions extends Defaults {
  port: number;
  /** The folder of the built preview. Without it only the ERP is served. */
  preview?: string;
}

/** Starts the whole demo on loopback and gives its origin. */
export async function startServer({port, preview, ...defaults}: ServerOptions) {
  const signIn = createSignInService();
  const {app, erp} = buildErp({
    ...defaults,
    tokens: signIn.tokens,
    // Loaded at the first PDF, so that the demo starts quickly.
    print: async document => (await import('./pdf/print')).print(document),
    drawReceipt: async receipt =>
      (await import('./pdf/receipt')).drawReceipt(receipt),
  });
  // A web page elsewhere could otherwise reach the controls by pointing its own name here.
  app.addHook('onRequest', async request => {
    if (!LOOPBACK_NAMES.includes(request.hostname)) {
      throw new Refusal(421, 'wrongHost', 'Use 127.0.0.1 or localhost.');
    }
  });
  app.register(signIn.plugin, {prefix: '/oidc', erp});
  if (preview) {
    servePreview(app, preview, erp.run);
  }
  await app.listen({port, host: '127.0.0.1'});
  return `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`;
}
