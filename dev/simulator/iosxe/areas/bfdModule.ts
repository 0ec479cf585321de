import { isResponsiveHost } from '../../isResponsiveHost';
import { getEntries, getText, hasNode, type JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';
import { listInterfaceEntries } from '../state/interfaceConfig';
import { listStaticRoutes } from '../state/staticRoutes';

function listSessions({ config, definition, interfaces }: DeviceState, listPaths: string[]): JsonObject[] {
  const routes = listStaticRoutes(config);
  return listPaths
    .flatMap((path) => getEntries(config, path))
    .flatMap((entry) => {
      const ip = String(entry.gateway_ip ?? entry.ipv6);
      const port = interfaces.get(String(entry.interface ?? entry.name));
      if (!port || !routes.some((route) => route.interfaceName === port.name && route.nextHopAddress === ip))
        return [];
      return { ip, interface: port.name, state: isResponsiveHost(definition, [port], ip) ? 'up' : 'down' };
    });
}

export const bfdModule: DeviceModule = {
  subtrees: {
    'bfd-template/Cisco-IOS-XE-bfd:single-hop': {
      keys: ['name'],
      children: { 'interval-singlehop-v2/mill-unit': { choices: [['both', ['min-tx', 'min-rx']]] } },
    },
    'interface/*/bfd/Cisco-IOS-XE-bfd:interval-interface': { isPresence: true },
    'interface/*/bfd/Cisco-IOS-XE-bfd:template': {},
    'interface/*/bfd/Cisco-IOS-XE-bfd:local-address': {},
    'ip/route/static/bfd/interface': { keys: ['name', 'gateway_ip'] },
    'ipv6/route/static/bfd/iface_name': { keys: ['interface', 'ipv6'] },
    'ipv6/route/static/bfd/vrf': { keys: ['name', 'interface', 'ipv6'] },
  },

  validateChange({ config }) {
    const templateNames = getEntries(config, 'bfd-template/single-hop').map(({ name }) => name);
    for (const [name, entry] of listInterfaceEntries(config)) {
      const templateName = getText(entry, 'bfd/template');
      if (!templateName) continue;
      if (!templateNames.includes(templateName))
        throw createRefusalError(`BFD template ${templateName} of ${name} is not configured`);
      if (hasNode(entry, 'bfd/interval-interface'))
        throw createRefusalError(`${name} has both BFD timers and a template`);
    }
  },

  operationalData: {
    'Cisco-IOS-XE-bfd-oper:bfd-state': (state) => ({
      sessions: {
        session: [
          { type: 'ipv4', 'bfd-nbrs': { 'bfd-nbr': listSessions(state, ['ip/route/static/bfd/interface']) } },
          {
            type: 'ipv6',
            'bfd-nbrs': {
              'bfd-nbr': listSessions(state, [
                'ipv6/route/static/bfd/iface_name',
                'ipv6/route/static/bfd/vrf',
              ]),
            },
          },
        ],
      },
    }),
  },
};
