import { indentLines } from '../shared/commandText';
import { formatInterfaceBlocks } from '../shared/direction';
import { listAcls } from './aclObjects';
import { STATISTICS_COMMAND } from './nxosReading';
import type { Acl, AclBinding, AclConfig, AclEntry } from './schema';

export function formatAclHeading({ kind, name }: Acl, { maxSequences }: AclConfig['context']): string {
  if (kind === 'ipv6') return `ipv6 access-list ${name}`;
  return 'standard' in maxSequences ? `ip access-list ${kind} ${name}` : `ip access-list ${name}`;
}

export function formatEntryLines({ sequence, text }: AclEntry): string[] {
  return text.split('\n').map((line) => `${sequence} ${line}`);
}

export function formatAclLines({ hasStatistics, unmodelledLines, entries }: Acl): string[] {
  return [
    ...(hasStatistics ? [STATISTICS_COMMAND] : []),
    ...unmodelledLines,
    ...entries.flatMap(formatEntryLines),
  ];
}

export function formatBindingLine(
  { interfaceName, family, aclName, direction }: AclBinding,
  { switchportNames }: AclConfig['context'],
): string {
  const port = switchportNames?.includes(interfaceName) ? ' port' : '';
  const keywords = family === 'ipv4' ? `ip${port} access-group` : `ipv6${port} traffic-filter`;
  return `${keywords} ${aclName} ${direction}`;
}

export function formatAclConfig(config: AclConfig): string[] {
  const { bindings, context } = config;
  return [
    ...listAcls(config).flatMap((acl) => [
      formatAclHeading(acl, context),
      ...indentLines(formatAclLines(acl)),
    ]),
    ...formatInterfaceBlocks(context.bindableInterfaces, Object.values(bindings), (binding) =>
      formatBindingLine(binding, context),
    ),
  ];
}
