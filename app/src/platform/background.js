import BackgroundFetch from 'react-native-background-fetch';

const OPTIONS = {
    minimumFetchInterval: 15,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
};

// The system rations an app that does not report the end of a task.
const finish = (taskId) => BackgroundFetch.finish(taskId);
const runAs = (taskId, task) =>
    task()
        .catch(() => {})
        .then(() => finish(taskId));

/** Runs `task` whenever the system wakes the app, at best every 15 minutes, until `stopWaking`. */
export const wakeFor = (task) =>
    // It rejects where the person has turned background refresh off.
    BackgroundFetch.configure(OPTIONS, (taskId) => runAs(taskId, task), finish).catch(() => {});

export const stopWaking = () => BackgroundFetch.stop().catch(() => {});

/** Android also wakes an app that was swiped away, with no screen. Call this as the bundle loads. */
export const wakeHeadlessFor = (task) =>
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finish(taskId) : runAs(taskId, task),
    );
