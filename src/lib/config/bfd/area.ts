import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { ConfigArea } from '../ConfigArea';
import { listConfigEdits } from '../configEdits';
import { formatInterfaceNames } from '../impactText';
import { formatChangeTitle } from '../objectChanges';
import { planMode } from '../shared/nxos/planning';
import { assessAddedNextHop, assessTimers, listRetimedInterfaceNames } from './impactRules';
import { iosxeBfdPlanner } from './iosxe';
import { type BfdChanges, listBfdChanges } from './listBfdChanges';
import { formatNextHopCommand, formatTimersCommand, nxosBfdPlanner } from './nxos';
import { type BfdConfig, type BfdTimers, listMonitoredRoutes } from './schema';
import { listBfdProblems, readBfdSessions } from './status';

function formatTimerLines(timers: BfdTimers | null | undefined): string[] {
  return timers ? [formatTimersCommand(timers)] : [];
}

function formatSubject({
  templates,
  interfaces,
  addedNextHops,
  removedNextHops,
  hsrpBindings,
}: BfdChanges): string {
  const [nextHop] = [...addedNextHops, ...removedNextHops];
  const interfaceNames = formatInterfaceNames([...interfaces, ...hsrpBindings].map(({ key }) => key));
  if (nextHop) return t('routingAreas.bfd.subjects.nextHop', { address: nextHop.nextHop });
  if (templates[0]) return t('routingAreas.bfd.subjects.template', { name: templates[0].key });
  if (hsrpBindings.length > 0) return t('routingAreas.bfd.subjects.hsrp', { interfaceNames });
  return interfaces.length > 0
    ? t('routingAreas.bfd.subjects.interface', { interfaceNames })
    : t('routingAreas.bfd.subjects.global');
}

export const bfdArea: ConfigArea<BfdConfig> = {
  id: 'bfd',
  nxos: nxosBfdPlanner,
  iosxe: iosxeBfdPlanner,

  formatConfig({ global, templates, interfaces, nextHops, hsrpBindings, context }) {
    return [
      ...formatTimerLines(global.timers),
      ...Object.entries(templates).flatMap(([name, timers]) =>
        planMode(`bfd-template single-hop ${name}`, formatTimerLines(timers)),
      ),
      ...Object.keys(context.interfaceVrfs).flatMap((name) =>
        planMode(`interface ${name}`, [
          ...formatTimerLines(interfaces[name]?.timers),
          ...(interfaces[name]?.templateName ? [`bfd template ${interfaces[name].templateName}`] : []),
          ...(hsrpBindings[name] ? ['hsrp bfd'] : []),
        ]),
      ),
      ...Object.values(nextHops).map(formatNextHopCommand),
    ];
  },

  describeChange(currentConfig, desiredConfig) {
    const edits = listConfigEdits(currentConfig, desiredConfig);
    const changes = listBfdChanges(currentConfig, desiredConfig);
    return {
      title: formatChangeTitle(edits, formatSubject(changes)),
      objectName: t('routingAreas.bfd.title'),
      // An HSRP binding is switched off with false.
      isDestructive: edits.some(({ after }) => !after),
      scope: {
        interfaceNames: [
          ...listRetimedInterfaceNames(currentConfig, changes),
          ...changes.hsrpBindings.map(({ key }) => key),
        ],
        routes: [...changes.addedNextHops, ...changes.removedNextHops]
          .flatMap((nextHop) => listMonitoredRoutes(currentConfig, nextHop))
          .map(({ vrfName, prefix }) => ({ vrfName, prefix })),
      },
    };
  },

  findRefusal(currentConfig, desiredConfig) {
    const { global, interfaces } = desiredConfig;
    const changes = listBfdChanges(currentConfig, desiredConfig);
    const untimedNextHop = changes.addedNextHops.find(
      ({ interfaceName }) => !global.timers && !interfaces[interfaceName],
    );
    if (untimedNextHop) {
      return t('routingAreas.bfd.refusal.needsTimers', {
        interfaceName: abbreviateInterfaceName(untimedNextHop.interfaceName),
      });
    }
    const dependentNames = Object.keys(interfaces).filter((name) =>
      changes.templates.some(({ key, after }) => !after && key === interfaces[name]?.templateName),
    );
    return dependentNames.length > 0
      ? t('routingAreas.bfd.refusal.templateInUse', { interfaceNames: formatInterfaceNames(dependentNames) })
      : null;
  },

  assessImpact(currentConfig, desiredConfig) {
    const changes = listBfdChanges(currentConfig, desiredConfig);
    return [
      ...changes.addedNextHops.map((nextHop) => assessAddedNextHop(currentConfig, nextHop)),
      ...assessTimers(listRetimedInterfaceNames(currentConfig, changes)),
    ];
  },

  readProblems: async (driver) => listBfdProblems(await readBfdSessions(driver)),
};
