import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { applyChange } from '../lib/changes/applyChange';
import type { ChangePlan } from '../lib/changes/ChangeDefinition';
import type { ChangeRequest } from '../lib/changes/ChangeRequest';
import { prepareChange } from '../lib/changes/prepareChange';
import { useWriteApproval } from './useAppLock';
import { useRuntime } from './useRuntime';
import { getSwitchQueryKey } from './useSwitchQuery';
import { useSwitchSession } from './useSwitchSession';

export interface PreviewStep {
  name: 'preview';
  plan: ChangePlan;
  /** True when this plan replaces one that the switch had moved on from. */
  hasDrifted?: boolean;
  isCheckingDrift?: boolean;
  /** Why Apply did not start. */
  error?: unknown;
}

type FlowStep =
  | { name: 'preparing'; hasDrifted?: boolean }
  | { name: 'unavailable'; error: unknown }
  | PreviewStep
  | { name: 'recorded'; plan: ChangePlan; recordId: string };

/** Takes one request from preview to result. The plan holds secrets, so it stays out of the query cache. */
export function useChangeFlow(request: ChangeRequest) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { connection } = useSwitchSession();
  const approveWrite = useWriteApproval();
  const [step, setStep] = useState<FlowStep>({ name: 'preparing' });

  useEffect(() => {
    if (step.name !== 'preparing') return;
    let isCurrent = true;
    prepareChange(runtime, connection, request).then(
      (plan) => isCurrent && setStep({ name: 'preview', plan, hasDrifted: step.hasDrifted }),
      (error: unknown) => isCurrent && setStep({ name: 'unavailable', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [step, runtime, connection, request]);

  async function applyPlan(plan: ChangePlan, note: string): Promise<void> {
    if (!(await approveWrite())) return;
    const showRecord = ({ id }: { id: string }) => setStep({ name: 'recorded', plan, recordId: id });
    setStep({ name: 'preview', plan, isCheckingDrift: true });
    try {
      const result = await applyChange(runtime, connection, plan, { note, onProgress: showRecord });
      if (result.outcome === 'finished') showRecord(result.record);
      else setStep({ name: 'preparing', hasDrifted: true });
      void queryClient.invalidateQueries({ queryKey: getSwitchQueryKey(connection.profileId) });
    } catch (error) {
      setStep({ name: 'preview', plan, error });
    }
  }

  return { step, applyPlan, retryPreview: () => setStep({ name: 'preparing' }) };
}
