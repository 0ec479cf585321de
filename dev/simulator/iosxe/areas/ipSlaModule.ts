import isEqual from 'fast-deep-equal';
import { isResponsiveHost } from '../../isResponsiveHost';
import { getEntries, getNumber, getText, isJsonObject, type Json, type JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';
import { DEFAULT_VRF } from '../state/interfaceConfig';

function findOperation(config: JsonObject, id: Json): JsonObject | undefined {
  return getEntries(config, 'ip/sla/entry').find(({ number }) => number === id);
}

function listScheduledIds(config: JsonObject): Json[] {
  return getEntries(config, 'ip/sla/schedule').map((schedule) => schedule['entry-number']);
}

function createResult({ config, definition, interfaces }: DeviceState, id: Json): JsonObject {
  const probe = Object.values(findOperation(config, id) ?? {}).find(isJsonObject);
  const vrfInterfaces = [...interfaces.values()].filter(
    ({ vrfName }) => vrfName === (getText(probe, 'vrf') ?? DEFAULT_VRF),
  );
  const isReachable = isResponsiveHost(
    definition,
    vrfInterfaces,
    getText(probe, 'destination') ?? getText(probe, 'dest-addr') ?? '',
  );
  const hourlyProbeCount = Math.ceil(3600 / (getNumber(probe, 'frequency') ?? 60));
  return {
    'oper-id': id,
    'latest-return-code': isReachable ? 'ret-code-ok' : 'ret-code-timeout',
    'success-count': isReachable ? hourlyProbeCount : 0,
    'failure-count': isReachable ? 0 : hourlyProbeCount,
    'rtt-info': { 'latest-rtt': isReachable ? { rtt: '1' } : { 'could-not-find': [null] } },
  };
}

export const ipSlaModule: DeviceModule = {
  subtrees: {
    'ip/Cisco-IOS-XE-sla:sla': {
      children: { entry: { keys: ['number'] }, schedule: { keys: ['entry-number'] } },
    },
  },

  validateChange({ state, config }) {
    const previouslyScheduledIds = listScheduledIds(state.config);
    for (const id of listScheduledIds(config)) {
      const operation = findOperation(config, id);
      if (!operation) throw createRefusalError(`scheduled IP SLA operation ${id} is not configured`);
      if (previouslyScheduledIds.includes(id) && !isEqual(operation, findOperation(state.config, id))) {
        throw createRefusalError(`IP SLA operation ${id} is running and cannot be modified`);
      }
    }
  },

  operationalData: {
    'Cisco-IOS-XE-ip-sla-oper:ip-sla-stats': (state) => ({
      'sla-oper-entry': listScheduledIds(state.config).map((id) => createResult(state, id)),
    }),
  },
};
