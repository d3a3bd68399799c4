import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Services } from '@/services/createServices';

const TASK_NAME = 'check-feed';
const MINIMUM_INTERVAL_MINUTES = 15;
/** Android schedules the next run only after this one ends, so a run must never hang. */
const TASK_TIMEOUT_MS = 25_000;

/** Call this while the entry module loads: a task that fires while undefined is unregistered. */
export function registerBackgroundCheck({ syncFeed, logWarning }: Services): void {
  defineTask(TASK_NAME, async () => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise((_, reject) => {
      timer = setTimeout(
        () => reject(new Error(`timeout after ${TASK_TIMEOUT_MS} ms`)),
        TASK_TIMEOUT_MS,
      );
    });
    try {
      await Promise.race([syncFeed(), timeout]);
      return BackgroundTaskResult.Success;
    } catch (error) {
      logWarning(`Task "${TASK_NAME}" failed: ${String(error)}`);
      return BackgroundTaskResult.Failed;
    } finally {
      clearTimeout(timer);
    }
  });

  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    logWarning(`Cannot register task "${TASK_NAME}": ${String(error)}`),
  );
}
