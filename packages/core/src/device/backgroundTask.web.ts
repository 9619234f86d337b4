import type {ScheduleBackgroundTask} from './types';

// Nothing wakes a closed browser tab.
export const scheduleBackgroundTask: ScheduleBackgroundTask = () => {};
