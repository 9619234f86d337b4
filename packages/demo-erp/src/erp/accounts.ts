import type {Employee} from '@companion/contract';

export const COMPANY_NAME = 'Harbourline Engineering';

export const ACCOUNT_NAMES = ['approver', 'employee', 'inactive'] as const;
export type AccountName = (typeof ACCOUNT_NAMES)[number];

export const EMPLOYEES: Record<AccountName, Employee> = {
  approver: {
    id: 'emp-1042',
    number: 'E-1042',
    displayName: 'Maya Okafor',
    isApprover: true,
  },
  employee: {
    id: 'emp-2317',
    number: 'E-2317',
    displayName: 'Daniel Reyes',
    isApprover: false,
  },
  inactive: {
    id: 'emp-0588',
    number: 'E-0588',
    displayName: 'Tom Whitaker',
    isApprover: false,
  },
};

export const APPROVER_NAME = EMPLOYEES.approver.displayName;

export const employeeIdOf = (name: string) =>
  Object.values(EMPLOYEES).find(({displayName}) => displayName === name)?.id ??
  `emp-${name}`;

/** Approvers who have no account in the demo. The back office acts for them. */
export const COLLEAGUES = {
  deputy: 'Henrik Larsen',
  director: 'Eleanor Voss',
  finance: 'Rahul Mehta',
  people: 'Chloé Marchand',
};
