import {keyPin} from '@companion/contract';
import {Command, InvalidArgumentError, Option} from 'commander';
import {checkErp, RULE_NAMES} from './checkErp';
import type {Target} from './erp';
import {reasonOf} from './verdict';

const NAME_WIDTH = Math.max(...RULE_NAMES.map(name => name.length));

function asUrl(text: string) {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new InvalidArgumentError('Give an address that starts with https://');
  }
  return text;
}

function asPins(pin: string, earlier: string[] = []) {
  if (!keyPin.safeParse(pin).success) {
    throw new InvalidArgumentError('A pin is 44 characters of base64.');
  }
  return [...earlier, pin];
}

const command = new Command('npm run check-erp --')
  .description(
    'Tells whether an ERP keeps the contract. Put an employee’s access token in ERP_TOKEN.\nIt only reads, unless it is given test records.',
  )
  .option('--resolver <url>', 'the resolver’s base address', asUrl)
  .option('--code <code>', 'the company code')
  .option('--resolver-pin <pin...>', 'the pins built into the app', asPins)
  .option('--test-approval <id>', 'a pending item that it may approve')
  .option(
    '--test-decided-request <id>',
    'a decided request that it may try to withdraw',
  )
  .option(
    '--create-test-records',
    'it may upload a file, register a device, and file and withdraw claims',
  )
  .addOption(new Option('--only <rule...>', 'some rules').choices(RULE_NAMES))
  .addOption(
    new Option('--demo', 'start the demo ERP and check that').conflicts([
      'resolver',
      'code',
      'resolverPin',
      'testApproval',
      'testDecidedRequest',
    ]),
  )
  .showHelpAfterError('Run it with --help for the options.')
  .parse();

const options = command.opts<{
  resolver?: string;
  code?: string;
  resolverPin?: string[];
  testApproval?: string;
  testDecidedRequest?: string;
  createTestRecords?: boolean;
  only?: string[];
  demo?: boolean;
}>();

/** A reason can quote the server, which must not move the cursor or reveal the token. */
const printable = (reason: string, token?: string) =>
  (token ? reason.replaceAll(token, '[token]') : reason).replace(
    /\p{Cc}+/gu,
    ' ',
  );

async function check(target: Target) {
  const tally = {pass: 0, fail: 0, skip: 0};
  await checkErp(
    target,
    ({rule, outcome, reason}) => {
      tally[outcome]++;
      console.log(
        `${outcome.toUpperCase()}  ${rule.padEnd(NAME_WIDTH)}  ${printable(reason, target.token)}`,
      );
    },
    options.only,
  );
  console.log(
    `\n${tally.pass} passed, ${tally.fail} failed, ${tally.skip} skipped`,
  );
  process.exitCode = tally.fail > 0 ? 1 : 0;
}

async function main() {
  if (options.demo) {
    const {startDemoTarget} = await import('./demoTarget');
    const {target, stop} = await startDemoTarget();
    return check(target).finally(stop);
  }
  if (!options.resolver || !options.code) {
    return command.error('error: give --resolver and --code, or --demo');
  }
  return check({
    resolverUrl: options.resolver,
    resolverPins: options.resolverPin,
    code: options.code,
    token: process.env.ERP_TOKEN?.trim().replace(/^Bearer\s+/i, ''),
    testRecords: {
      approvalId: options.testApproval,
      decidedRequestId: options.testDecidedRequest,
      mayCreate: options.createTestRecords,
    },
  });
}

main().catch(error => command.error(reasonOf(error)));
