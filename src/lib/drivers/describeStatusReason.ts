import type { drivers } from '../i18n/en/drivers';
import { t } from '../i18n/i18n';

/** Matched against lower-case letters only, because spelling varies: `Link flap errDisabled`, `port-err-link-flap`. */
const REASON_PATTERNS: [RegExp, keyof typeof drivers.statusReasons][] = [
  [/bpduguard/, 'bpduGuard'],
  [/linkflap/, 'linkFlap'],
  [/udld|unidirectional/, 'udld'],
  [/psecure|sec(urity)?violation|portsecurity/, 'portSecurity'],
  [/storm/, 'stormControl'],
  [/loopback|loopdetect/, 'loopback'],
  [/misconfig/, 'channelMisconfiguration'],
  [/dhcp.*rate/, 'dhcpRateLimit'],
  [/arpinsp/, 'arpInspection'],
  [/inlinepower/, 'inlinePower'],
  [/(xcvr|sfp|transceiver)(notinserted|absent)/, 'noTransceiver'],
  [
    /(xcvr|sfp|gbic|transceiver)(invalid|validationfailed|incomp)|incomp.*(sfp|xcvr|transceiver)/,
    'invalidTransceiver',
  ],
  [/notconnect/, 'notConnected'],
  [/nooper(ational)?mem/, 'noOperationalMembers'],
  [/nolacp/, 'noLacpPackets'],
  [/suspendedbyvpc/, 'suspendedByVpc'],
  [/^suspended$/, 'suspended'],
  [/channeladmindown/, 'channelShutDown'],
  [/vlan(bd)?(isdown|doesnotexist)/, 'vlanDown'],
  [/lowerlayerdown|parent.*down/, 'lowerLayerDown'],
];

/** Words either platform's cause of a down or err-disabled port. An unknown cause is returned unchanged. */
export function describeStatusReason(switchReason: string): string {
  const letters = switchReason.toLowerCase().replace(/[^a-z]/g, '');
  const reasonKey = REASON_PATTERNS.find(([pattern]) => pattern.test(letters))?.[1];
  return reasonKey ? t(`drivers.statusReasons.${reasonKey}`) : switchReason;
}
