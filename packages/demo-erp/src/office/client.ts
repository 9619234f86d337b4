import {type CommandName, commands} from './commands';
import type {Arguments, Result} from './results';

export type {Fault} from './commands';
export type {OfficeState} from './results';

export type Office = {
  [Name in CommandName]: (...given: Arguments<Name>) => Promise<Result<Name>>;
};

/** The controls of a running demo ERP. A refused command rejects with the reason. */
export function createOffice(origin: string) {
  const sender =
    (name: string) =>
    async (given = {}) => {
      const response = await fetch(`${origin}/office/${name}`, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify(given),
      });
      const reply = (await response.json()) as {
        result?: unknown;
        detail?: string;
      };
      if (!response.ok) {
        throw new Error(reply.detail);
      }
      return reply.result;
    };
  return Object.fromEntries(
    Object.keys(commands).map(name => [name, sender(name)]),
  ) as Record<CommandName, unknown> as Office;
}
