import { useCallback, useEffect, useRef, useState } from 'react';

/** Hundreds of switches can answer within a second, and each would otherwise render the screen. */
const RENDER_INTERVAL_MS = 100;

type Operation<State> = (options: { signal: AbortSignal; onProgress(state: State): void }) => Promise<State>;

/** Runs one operation over many switches at a time. `state` is its latest progress, and stays after it ends. */
export function useFleetOperation<State>() {
  const [latest, setLatest] = useState<{ state: State; isRunning: boolean } | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelOperation = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelOperation, [cancelOperation]);

  const resetOperation = useCallback(() => {
    cancelOperation();
    controllerRef.current = null;
    setLatest(null);
  }, [cancelOperation]);

  const startOperation = useCallback(
    async (runOperation: Operation<State>) => {
      cancelOperation();
      const controller = new AbortController();
      controllerRef.current = controller;
      let pendingState: State | undefined;
      let renderTimer: ReturnType<typeof setTimeout> | undefined;

      function renderState(state: State, isRunning: boolean): void {
        clearTimeout(renderTimer);
        renderTimer = undefined;
        if (controllerRef.current === controller) setLatest({ state, isRunning });
      }

      function scheduleRender(state: State): void {
        if (pendingState === undefined) renderState(state, true);
        else renderTimer ??= setTimeout(() => renderState(pendingState ?? state, true), RENDER_INTERVAL_MS);
        pendingState = state;
      }

      const finalState = await runOperation({ signal: controller.signal, onProgress: scheduleRender });
      renderState(finalState, false);
    },
    [cancelOperation],
  );

  return {
    state: latest?.state,
    isRunning: latest?.isRunning ?? false,
    startOperation,
    cancelOperation,
    resetOperation,
  };
}
