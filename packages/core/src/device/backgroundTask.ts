import BackgroundFetch from 'react-native-background-fetch';
import type {ScheduleBackgroundTask} from './types';

const SHORTEST_INTERVAL_MINUTES = 15;

export const scheduleBackgroundTask: ScheduleBackgroundTask = task => {
  // The system wakes an app less often if a run is not reported as finished.
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);
  const run = async (taskId: string) => {
    // Nobody is there to tell. The next run tries again.
    await task().catch(() => {});
    finish(taskId);
  };

  // Android, after the app was closed or the phone restarted.
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: SHORTEST_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    run,
    finish,
  ).catch(() => {
    // The user has switched background refresh off. The app catches up when it is opened.
  });
};
