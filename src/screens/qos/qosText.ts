import type { Option } from '../../components/option';
import type { ClassMap, PolicyClass } from '../../lib/config/qos/schema';
import { findDscpKeyword, MAX_COS, MAX_DSCP } from '../../lib/config/qos/values';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatBitRate } from '../../lib/format/numbers';
import { t } from '../../lib/i18n/i18n';

function formatDscp(dscp: number): string {
  return dscp === 0 ? '0' : (findDscpKeyword(dscp)?.toUpperCase() ?? String(dscp));
}

function createDscpOption(value: number): Option<number> {
  const name = formatDscp(value);
  return { value, label: name === String(value) ? name : `${name} (${value})` };
}

const DSCP_VALUES = Array.from({ length: MAX_DSCP + 1 }, (_, value) => value);

/** The standard values come first. */
export const DSCP_OPTIONS = [
  ...DSCP_VALUES.filter(findDscpKeyword),
  ...DSCP_VALUES.filter((value) => !findDscpKeyword(value)),
].map(createDscpOption);

export const COS_OPTIONS = Array.from({ length: MAX_COS + 1 }, (_, value) => ({
  value,
  label: String(value),
}));

/** `DSCP EF or CoS 5` */
export function describeConditions({
  matchType,
  dscpValues,
  cosValues,
  aclNames,
  unmodelledLines,
}: ClassMap): string {
  return [
    dscpValues.length > 0 && t('policyAreas.qos.dscpValue', { value: dscpValues.map(formatDscp).join(', ') }),
    cosValues.length > 0 && t('policyAreas.qos.cosValue', { value: cosValues.join(', ') }),
    ...aclNames.map((value) => t('policyAreas.qos.aclValue', { value })),
    unmodelledLines.some((line) => line.startsWith('match')) && t('policyAreas.qos.otherConditions'),
  ]
    .filter(Boolean)
    .join(t(`policyAreas.qos.conjunctions.${matchType}`));
}

/** `VOICE: mark DSCP EF · limit 10 Mbps` */
export function describeClass({
  className,
  dscp,
  cos,
  policeBitsPerSecond,
  unmodelledLines,
}: PolicyClass): string {
  const actions = joinDetails(
    dscp !== null && t('policyAreas.qos.markDscp', { value: formatDscp(dscp) }),
    cos !== null && t('policyAreas.qos.markCos', { value: cos }),
    policeBitsPerSecond !== null &&
      t('policyAreas.qos.limitValue', { value: formatBitRate(policeBitsPerSecond) }),
    unmodelledLines.length > 0 && t('policyAreas.qos.otherActions'),
  );
  return `${className}: ${actions || t('policyAreas.qos.noAction')}`;
}
