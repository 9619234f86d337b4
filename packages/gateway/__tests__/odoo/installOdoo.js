import {prepareTemplate} from '@companion/demo-odoo';
import {gatewayCommand} from '../support/gateway';

// Done once before the tests, so that a first install does not count against their time limit.
export default async function setUp() {
  process.env.GATEWAY_BUNDLE = gatewayCommand();
  await prepareTemplate();
}
