import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { BackgroundTaskModule } from '../../../modules/background-task';
import type { AppServices } from './AppServices';

export function createUninterruptedRunner(
  nativeModule: BackgroundTaskModule,
): AppServices['runUninterrupted'] {
  let taskCount = 0;
  return async (runTask) => {
    const taskId = `task-${++taskCount}`;
    // The screen calls reject while Android has no activity. That must neither stop the task nor hide its result.
    await Promise.allSettled([nativeModule.beginTask(taskId), activateKeepAwakeAsync(taskId)]);
    try {
      return await runTask();
    } finally {
      void Promise.allSettled([nativeModule.endTask(taskId), deactivateKeepAwake(taskId)]);
    }
  };
}
