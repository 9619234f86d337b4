import {setTimeout as sleep} from 'node:timers/promises';
import {withOdoo} from '../odoo/support';
import {startGateway} from './gateway';
import {startProxy} from './proxy';

/** An Odoo, a proxy in front of it, and a gateway that waits for nothing longer than it must. */
export function withProxiedGateway(settings) {
  const world = withOdoo();
  beforeAll(async () => {
    world.proxy = await startProxy(world.odoo);
    world.gateway = await startGateway(world.odoo, {
      ODOO_URL: world.proxy.url,
      GATEWAY_POLL_SECONDS: '1',
      GATEWAY_SETTLE_SECONDS: '1',
      ...settings,
    });
  });
  afterAll(async () => {
    await world.gateway?.stop();
    world.proxy?.stop();
  });
  return world;
}

/** Repeats a check until it passes, and gives its result. */
export async function eventually(check) {
  const deadline = Date.now() + 60_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(150);
    }
  }
}
