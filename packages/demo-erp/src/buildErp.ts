import {randomUUID} from 'node:crypto';
import {createServer} from '@companion/server';
import {api} from './api/api';
import {type Defaults, type Erp, originOf, type Tokens} from './api/erp';
import {applyFaults} from './api/faults';
import {Network} from './api/network';
import {addResolver} from './api/resolver';
import {wakeAlertListeners} from './erp/alerts';
import {type CommandName, commands} from './office/commands';
import type {Arguments, Result} from './office/results';
import {runCommand} from './office/runCommand';
import type {RoutedDocument} from './erp/world';
import {seedWorld} from './seed/seedWorld';

const MAX_COMMAND_BYTES = 100_000_000;

/** Two pages, as a short document prints, and other bytes for each revision. */
const blankPdf = ({id, revision}: RoutedDocument) => `%PDF-1.4
% ${id}, revision ${revision}
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R 4 0 R] /Count 2>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
4 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`;

const BLANK_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8/5+hHgAHggJ/PchI7wAAAABJRU5ErkJggg==';

interface ErpOptions extends Defaults {
  tokens: Tokens;
  /** Without these, which Jest cannot load, every generated file is blank. */
  print?: Erp['print'];
  drawReceipt?: Erp['drawReceipt'];
}

type DirectOffice = {
  [Name in CommandName]: (...given: Arguments<Name>) => Result<Name>;
};

/**
 * The resolver, the API and the controls, with no socket and no sign-in service.
 * `office` has the commands of `createOffice`, answered at once.
 */
export function buildErp({
  tokens,
  print = async document => Buffer.from(blankPdf(document)),
  drawReceipt = async () => Buffer.from(BLANK_PNG, 'base64'),
  ...defaults
}: ErpOptions) {
  const erp: Erp = {
    run: randomUUID(),
    world: seedWorld({history: 0, pending: 0}),
    network: new Network(),
    tokens,
    defaults,
    print,
    drawReceipt,
  };
  const app = createServer({
    forceCloseConnections: true,
    // Fake timers would fire it while plugins are still loading.
    pluginTimeout: 0,
  });
  applyFaults(app, erp);
  addResolver(app, erp);
  app.register(api, {prefix: '/api', erp});
  app.addHook('preClose', async () => {
    erp.network.dropOpenCalls();
    wakeAlertListeners(erp.world);
  });

  const names = Object.keys(commands) as CommandName[];
  for (const name of names) {
    app.post(
      `/office/${name}`,
      {bodyLimit: MAX_COMMAND_BYTES},
      async request => ({
        result: runCommand(erp, originOf(request), name, request.body),
      }),
    );
  }
  const office = Object.fromEntries(
    names.map(name => [
      name,
      (given = {}) => {
        // Copied, so that a test holds what it read and not the ERP's live records.
        const result = runCommand(erp, 'http://localhost:80', name, given);
        return result && JSON.parse(JSON.stringify(result));
      },
    ]),
  ) as Record<CommandName, unknown> as DirectOffice;
  office.reset();
  return {app, office, erp};
}
