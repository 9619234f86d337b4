const {ESLint} = require('eslint');
const {join} = require('node:path');

const eslint = new ESLint({cwd: join(__dirname, '../..')});

const IN_A_MODULE = 'packages/apps/approvals/src/api/sample.ts';
const IN_CORE = 'packages/core/src/cache/sample.ts';
const IN_NETWORK = 'packages/core/src/network/sample.ts';
const IN_DEVICE = 'packages/core/src/device/sample.ts';

async function refusals(filePath, code) {
  const [{messages}] = await eslint.lintText(code, {filePath});
  expect(messages.filter(({fatal}) => fatal)).toEqual([]);
  return messages.filter(({ruleId}) => /^no-(restricted|console)/.test(ruleId));
}

test.each([
  [IN_A_MODULE, "fetch('/');"],
  [IN_A_MODULE, "globalThis.fetch('/');"],
  [IN_A_MODULE, 'const {fetch: get} = global;'],
  [IN_A_MODULE, 'new XMLHttpRequest();'],
  [IN_A_MODULE, "new WebSocket('/');"],
  [IN_A_MODULE, "import axios from 'axios';"],
  [IN_A_MODULE, "import 'react-native-blob-util';"],
  [IN_A_MODULE, "import 'react-native-app-auth';"],
  [IN_A_MODULE, "import 'react-native-keychain';"],
  [IN_A_MODULE, "new URL('/');"],
  [IN_A_MODULE, 'console.log(token);'],
  [IN_CORE, "import axios from 'axios';"],
  [IN_DEVICE, "import axios from 'axios';"],
  [IN_NETWORK, "fetch('/');"],
  [IN_A_MODULE, "import '@companion/requests';"],
  [IN_A_MODULE, "import '../../../requests/src/index';"],
  [IN_A_MODULE, "import '@companion/core/src/network/Transport';"],
  [IN_A_MODULE, "import '@companion/demo-erp';"],
  [IN_CORE, "import '@companion/approvals';"],
  ['packages/ui/src/sample.ts', "import '@companion/core';"],
])('in %s, lint refuses %s', async (file, code) => {
  expect(await refusals(file, code)).not.toEqual([]);
});

test.each([
  [IN_NETWORK, "import axios from 'axios';"],
  [IN_DEVICE, "import 'react-native-keychain';"],
  [IN_A_MODULE, "import '@companion/core';"],
])('in %s, lint allows %s', async (file, code) => {
  expect(await refusals(file, code)).toEqual([]);
});
