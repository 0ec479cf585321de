import { joinDetails } from '../../../lib/format/joinDetails';
import { t } from '../../../lib/i18n/i18n';
import { abbreviateInterfaceName } from '../../../lib/model/interfaceName';
import type { NextHop, Route } from '../../../lib/model/layer3';

export function formatProtocol(protocol: string): string {
  const isWord = protocol === 'connected' || protocol === 'local' || protocol === 'static';
  return isWord ? t(`tables.routes.protocols.${protocol}`) : protocol.toUpperCase();
}

export function isDiscardHop({ interfaceName }: NextHop): boolean {
  return interfaceName?.toLowerCase() === 'null0';
}

/** `via 192.0.2.1 · Eth1/1`, or the interface alone for a route without a gateway. */
export function describeNextHop({ protocol }: Route, { ipAddress, interfaceName }: NextHop): string {
  return joinDetails(
    hasGateway(protocol, ipAddress) && t('tables.routes.viaAddress', { ipAddress }),
    interfaceName && abbreviateInterfaceName(interfaceName),
  );
}

/** NX-OS reports its own address as the next hop of a connected or local route. */
export function hasGateway(protocol: Route['protocol'], ipAddress: string | null): ipAddress is string {
  return ipAddress !== null && protocol !== 'connected' && protocol !== 'local';
}
