import {employeeSchema, type Feature, hasFeature} from '@companion/contract';
import type {Account} from '../adapters/Adapter';

/** The adapter's, and those that the gateway gives any ERP. */
export const featuresOf = (account: Account): Feature[] => [
  ...account.features,
  ...(hasFeature(account, 'approvals')
    ? (['approvalChanges', 'wideSearch'] as const)
    : []),
  'alerts',
  'requestSearch',
  'decodedFileNames',
];

/** The schema drops what only the gateway needs. */
export const profileOf = (account: Account) =>
  employeeSchema.parse({...account, features: featuresOf(account)});
