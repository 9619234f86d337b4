import type {AddressInfo} from 'node:net';
import {Refusal, servePreview} from '@companion/server';
import type {Defaults, Erp} from './api/erp';
import {buildErp} from './buildErp';
import {createSignInService} from './signIn/signInService';

const LOOPBACK_NAMES = ['127.0.0.1', 'localhost'];

interface ServerOptions extends Defaults {
  port: number;
  /** The folder of the built preview. Without it only the ERP is served. */
  preview?: string;
  blankFiles?: boolean;
}

// Loaded at the first PDF, so that the demo starts quickly.
const drawnFiles: Pick<Erp, 'print' | 'drawReceipt'> = {
  print: async document => (await import('./pdf/print')).print(document),
  drawReceipt: async receipt =>
    (await import('./pdf/receipt')).drawReceipt(receipt),
};

/** Starts the whole demo on loopback and gives its origin. */
export async function startServer({
  port,
  preview,
  blankFiles,
  ...defaults
}: ServerOptions) {
  const signIn = createSignInService();
  const {app, erp} = buildErp({
    ...defaults,
    tokens: signIn.tokens,
    ...(blankFiles ? {} : drawnFiles),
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
