import {prepareTemplate} from '@companion/demo-odoo';

// Done once before the tests, so that a first install does not count against their time limit.
export default prepareTemplate;
