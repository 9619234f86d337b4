import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** Serves the built preview in `root`. The page learns which `run` this is, so that it can drop what an earlier one stored. */
export function servePreview(app: FastifyInstance, root: string, run: string) {
  app.register(fastifyStatic, {root, index: false});
  const pages = {'/': '', '/app/': 'app', '/app': 'app'};
  for (const [url, folder] of Object.entries(pages)) {
    app.get(url, async (_, reply) => {
      const html = await readFile(join(root, folder, 'index.html'), 'utf8');
      return reply
        .type('text/html')
        .header('Cache-Control', 'no-store')
        .send(html.replace('DEMO_RUN', run));
    });
  }
}
