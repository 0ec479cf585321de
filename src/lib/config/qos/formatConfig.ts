import { indentLines } from '../shared/commandText';
import { formatInterfaceBlocks } from '../shared/direction';
import { formatAclMatch } from './nxos';
import type { ClassMap, PolicyClass, QosConfig } from './schema';
import { formatRate } from './values';

function formatConditions({ dscpValues, cosValues, aclNames, unmodelledLines }: ClassMap): string[] {
  return [
    ...(dscpValues.length > 0 ? [`match dscp ${dscpValues.join(',')}`] : []),
    ...(cosValues.length > 0 ? [`match cos ${cosValues.join(',')}`] : []),
    ...aclNames.map(formatAclMatch),
    ...unmodelledLines,
  ];
}

function formatClass({ className, dscp, cos, policeBitsPerSecond, unmodelledLines }: PolicyClass): string[] {
  return [
    `class ${className}`,
    ...indentLines([
      ...(dscp === null ? [] : [`set dscp ${dscp}`]),
      ...(cos === null ? [] : [`set cos ${cos}`]),
      ...(policeBitsPerSecond === null ? [] : [`police cir ${formatRate(policeBitsPerSecond)}`]),
      ...unmodelledLines,
    ]),
  ];
}

export function formatQosConfig({ classMaps, policyMaps, attachments, context }: QosConfig): string[] {
  return [
    ...Object.entries(classMaps).flatMap(([name, classMap]) => [
      `class-map match-${classMap.matchType} ${name}`,
      ...indentLines(formatConditions(classMap)),
    ]),
    ...Object.entries(policyMaps).flatMap(([name, { classes, unmodelledLines }]) => [
      `policy-map ${name}`,
      ...indentLines([...unmodelledLines, ...classes.flatMap(formatClass)]),
    ]),
    ...formatInterfaceBlocks(
      context.attachableInterfaces,
      Object.values(attachments),
      ({ direction, policyName }) => `service-policy ${direction}put ${policyName}`,
    ),
  ];
}
