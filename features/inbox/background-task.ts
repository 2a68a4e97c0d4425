import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { checkInbox } from './check-inbox';

const TASK = 'check-inbox';
/** The least that Android allows. Both systems often wait longer. */
const INTERVAL_MINUTES = 15;

// The system may start the app for this alone, with no screen, so index.ts loads this file.
defineTask(TASK, () =>
  checkInbox().then(
    () => BackgroundTaskResult.Success,
    (error: unknown) => {
      console.warn(error);
      return BackgroundTaskResult.Failed;
    },
  ),
);

export function setBackgroundChecks(on: boolean): Promise<void> {
  return on
    ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK);
}
