import type { VpcStatus } from '../../../model/layer2';
import {
  createShapeError,
  getMember,
  readNumber,
  readString,
  requireObject,
  type ReplyObject,
} from '../../replyValues';
import { readInterfaceName, readKeyword, readTable } from '../nxosValues';

export function parseKeepaliveAddress(body: unknown): string | null {
  return readString(getMember(body, 'vpc-keepalive-dest'));
}

function parseVpc(row: ReplyObject): VpcStatus['vpcs'][number] | null {
  const id = readNumber(row['vpc-id']);
  const interfaceName = readInterfaceName(row['vpc-ifindex']);
  if (id === null || !interfaceName) return null;
  return {
    id,
    interfaceName,
    isUp: ['1', 'up', 'enabled'].includes(readKeyword(row['vpc-port-state'])),
    // A vPC that is down reports `not-applicable`, which is no mismatch.
    isConsistent: !/inconsistent|fail/.test(readKeyword(row['vpc-consistency'])),
  };
}

/** Returns null where the feature is enabled without a domain. */
export function parseVpcStatus(body: unknown, peerKeepaliveAddress: string | null = null): VpcStatus | null {
  const status = requireObject(body, 'The show vpc body');
  if (Object.keys(status).length > 0 && !('vpc-domain-id' in status))
    throw createShapeError('vpc-domain-id', 'present');
  const domainId = readNumber(status['vpc-domain-id']);
  if (domainId === null) return null;
  return {
    domainId,
    role: readString(status['vpc-role']),
    isPeerUp: readKeyword(status['vpc-peer-status']) === 'peer-ok',
    isKeepaliveUp: readKeyword(status['vpc-peer-keepalive-status']) === 'peer-alive',
    isConsistent: readKeyword(status['vpc-peer-consistency']) === 'consistent',
    peerKeepaliveAddress,
    peerLinkName: readInterfaceName(readTable(status, 'peerlink')[0]?.['peerlink-ifindex']),
    vpcs: readTable(status, 'vpc').flatMap((row) => parseVpc(row) ?? []),
  };
}
