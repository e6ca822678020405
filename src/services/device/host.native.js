import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const CHECK = 'checkForNews';

/** Set when the app is built. app.config.js refuses a build that lacks it. */
export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

export const offersPracticeBox = () => __DEV__;

/** The phone runs `check` every 15 minutes at best, with the app closed too. */
export function checkInBackground(check) {
  TaskManager.defineTask(CHECK, () =>
    check().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  return BackgroundTask.registerTaskAsync(CHECK, {minimumInterval: 15});
}

/** A phone runs one copy of the app, so it always has its data to itself. */
export const whenAlone = async () => {};
