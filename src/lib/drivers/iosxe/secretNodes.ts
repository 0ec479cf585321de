import { removeModulePrefix } from './paths';

/**
 * Matches words instead of listing paths, because the native model has several hundred modules and each
 * release adds nodes. Everything below a matching node is secret unless PUBLIC_LEAF_PATTERN names it.
 */
const SECRET_NODE_PATTERN =
  /\b(pass(word\d?|wd|phrase|code)?|secret|\w*key|keystring|md5|sha\d*|psk|pmk|cak|\w*token|auth-(string|text))\b/;

/** HSRP, VRRP, GLBP and NHRP keep a clear-text string directly in or below `authentication`. */
const AUTHENTICATION_TEXT_PATTERN = /\bauthentication(\/(word|text|string|auth-word)(\/[^/]+)?)?$/;

/** BGP and private VLANs also have communities, which are not secret. An RMON event's trap is a community. */
const SNMP_COMMUNITY_PATTERN = /snmp.*community|rmon\/event.*\/trap$/;

const PUBLIC_LEAF_PATTERN =
  /\/(encrypt(ion)?(-type)?|(key-|pass-)?type|level|id|number|timeout|permission|view|access-list-name|ip-address|udp-port|vrf|version|security-level|key-?chain|key-label|((key-)?chain|username)\/name|cryptographic-algorithm)$/;

/** `nodeNames` leads from a top-level node to the leaf. */
export function isSecretLeaf(nodeNames: string[]): boolean {
  const schemaPath = nodeNames.map(removeModulePrefix).join('/').toLowerCase().replaceAll('_', '-');
  if (PUBLIC_LEAF_PATTERN.test(schemaPath)) return false;
  return [SECRET_NODE_PATTERN, AUTHENTICATION_TEXT_PATTERN, SNMP_COMMUNITY_PATTERN].some((pattern) =>
    pattern.test(schemaPath),
  );
}

/** SNMP communities are list keys, in the trap host lists too. */
export function hasSecretKey(nodeNames: string[]): boolean {
  return /snmp.*(community[^/]*|\/host)$/.test(nodeNames.map(removeModulePrefix).join('/'));
}
