import type {AppModule} from '@companion/core';
import {Screen} from '@companion/ui';

export const approvalsModule: AppModule = {
  name: 'approvals',
  tab: {
    name: 'Approvals',
    label: 'Approvals',
    icon: 'inbox',
    component: Screen,
  },
};
