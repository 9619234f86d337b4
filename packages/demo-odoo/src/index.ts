export {OdooClient, PASSWORD} from './client';
export {startPostgres} from './postgres';
export {daysFromNow, weekdayIn} from './seed/dates';
export {
  attachFile,
  createOrders,
  fileLeave,
  refuseExpense,
  submitExpense,
} from './seed/documents';
export {addEmployee, allocateLeave} from './seed/people';
export {startOdoo} from './startOdoo';
export {prepareTemplate} from './template';
