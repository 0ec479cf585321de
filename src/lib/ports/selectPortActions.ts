import type { PoePort, SwitchInterface } from '../model/interfaces';

export type PortActionType = 'enablePort' | 'shutDownPort' | 'bouncePort' | 'cyclePoe' | 'clearCounters';

interface PortActionSelection {
  mainAction: PortActionType;
  /** True when the port is out of service and `mainAction` restores it. */
  isMainActionAdvised: boolean;
  moreActions: PortActionType[];
  canShutDown: boolean;
}

export function selectPortActions(
  { status, kind }: Pick<SwitchInterface, 'status' | 'kind'>,
  poePort?: Pick<PoePort, 'status'>,
): PortActionSelection {
  if (status === 'disabled')
    return {
      mainAction: 'enablePort',
      isMainActionAdvised: true,
      moreActions: ['clearCounters'],
      canShutDown: false,
    };

  const isErrDisabled = status === 'errDisabled';
  const hasPowerFault = poePort?.status === 'faulty';
  // A power cycle does not clear the err-disabled state.
  const mainAction =
    !isErrDisabled && (hasPowerFault || poePort?.status === 'on') ? 'cyclePoe' : 'bouncePort';
  const restartActions: PortActionType[] = poePort ? ['bouncePort', 'cyclePoe'] : ['bouncePort'];
  return {
    mainAction,
    isMainActionAdvised: isErrDisabled || hasPowerFault,
    moreActions: ['clearCounters', ...restartActions.filter((action) => action !== mainAction)],
    canShutDown: kind !== 'other',
  };
}
