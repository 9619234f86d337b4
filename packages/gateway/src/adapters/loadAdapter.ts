import {type Environment, readVariables, SettingsError} from '../settings';
import type {AdapterDefinition} from './Adapter';

/** Finds an adapter by the name of its folder, so that adding one changes no other file. */
export async function loadAdapter(env: Environment) {
  const name = env.GATEWAY_ADAPTER?.trim().toLowerCase() || 'odoo';
  let adapter: AdapterDefinition;
  try {
    ({adapter} = await import(`./${name}/index.ts`));
  } catch (cause) {
    throw new SettingsError(
      'GATEWAY_ADAPTER must name an adapter of this gateway, such as odoo.',
      {cause},
    );
  }
  return adapter.create(readVariables(adapter.settings, env));
}
