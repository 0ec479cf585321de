import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFleetOperation } from '../../hooks/useFleetOperation';
import type { BulkWriteState } from '../../lib/inventory/bulkWrite';

/** While the write runs, going back cancels it and keeps the screen open, so that the user sees what was saved. */
export function useBulkWrite(onDone: (switchCount: number) => void) {
  const { state, isRunning, startOperation, cancelOperation } = useFleetOperation<BulkWriteState>();
  usePreventRemove(isRunning, cancelOperation);

  // In an effect, so that the guard above has been released before `onDone` navigates.
  const reportDone = useEffectEvent(onDone);
  useEffect(() => {
    if (state?.status === 'done') reportDone(state.switchCount);
  }, [state]);

  return { state, startWrite: startOperation, cancelWrite: cancelOperation };
}
