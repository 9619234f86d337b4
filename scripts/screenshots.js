const {join} = require('node:path');
const {program} = require('commander');
const {launchDemo} = require('../e2e/support/standalone');
const {legs, setFlag} = require('../e2e/support/tour');

const FOR_README = [
  'approvals',
  'pdf',
  'leave',
  'requests',
  'request-approved',
];
const SETTLE_MS = 400;

const {all, dark, large} = program
  .name('npm run screenshots --')
  .description('Draws the README’s pictures into docs/pictures.')
  .option(
    '--all <folder>',
    'instead, every screen in every state, into this folder',
  )
  .option('--dark', 'in the dark theme')
  .option('--large', '320 wide, with text at 200%')
  .parse()
  .opts();

async function main() {
  const demo = await launchDemo();
  try {
    for (const walk of Object.values(legs)) {
      await demo.office.reset();
      const {page, context} = await demo.newPhone({
        colorScheme: dark ? 'dark' : 'light',
        deviceScaleFactor: all ? 1 : 2,
        ...(large && {viewport: {width: 320, height: 640}}),
      });
      await setFlag(page, 'text-scale', large ? '2' : '1');
      const see = async name => {
        if (all || FOR_README.includes(name)) {
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({
            path: join(
              all ?? join(__dirname, '../docs/pictures'),
              `${name}.png`,
            ),
          });
        }
      };
      await walk({page, office: demo.office, see});
      await context.close();
    }
  } finally {
    await demo.stop();
  }
}

main().catch(error => {
  console.error(error);
  process.exit(1);
});
