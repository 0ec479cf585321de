import {
  type BaseBlock,
  Constructed,
  fromBER,
  type ObjectIdentifier,
  Sequence,
  type UTCTime,
  type Utf8String,
} from 'asn1js';
import { Base64, SHA256 } from 'crypto-es';
import type { PeerCertificate } from './SwitchTransport';

const ATTRIBUTE_NAMES_BY_OID: Record<string, string> = {
  '2.5.4.3': 'CN',
  '2.5.4.5': 'serialNumber',
  '2.5.4.6': 'C',
  '2.5.4.7': 'L',
  '2.5.4.8': 'ST',
  '2.5.4.10': 'O',
  '2.5.4.11': 'OU',
  '0.9.2342.19200300.100.1.25': 'DC',
  '1.2.840.113549.1.9.1': 'emailAddress',
  '1.2.840.113549.1.9.2': 'unstructuredName',
};

function listChildren(block: BaseBlock | undefined): BaseBlock[] {
  if (!(block instanceof Constructed)) throw new Error('block must be a constructed ASN.1 value');
  return block.valueBlock.value;
}

function formatAttribute(attribute: BaseBlock): string {
  const [type, value] = listChildren(attribute) as [ObjectIdentifier, Utf8String];
  const oid = type.getValue();
  return `${ATTRIBUTE_NAMES_BY_OID[oid] ?? oid}=${value.getValue()}`;
}

function formatSubject(subject: BaseBlock | undefined): string | null {
  return listChildren(subject).flatMap(listChildren).map(formatAttribute).join(', ') || null;
}

export function decodeCertificate(base64Der: string): PeerCertificate {
  const fingerprint = SHA256(Base64.parse(base64Der)).toString();
  try {
    const der = Uint8Array.from(atob(base64Der), (character) => character.charCodeAt(0));
    const [tbsCertificate] = listChildren(fromBER(der).result);
    // RFC 5280 section 4.1: its first four sequences are signature, issuer, validity and subject.
    const [, , validity, subject] = listChildren(tbsCertificate).filter((field) => field instanceof Sequence);
    const [, notAfter] = listChildren(validity) as [UTCTime, UTCTime];
    return { fingerprint, subject: formatSubject(subject), expiresAt: notAfter.toDate().getTime() };
  } catch {
    // A pin needs only the fingerprint, so a malformed certificate can still be trusted.
    return { fingerprint, subject: null, expiresAt: null };
  }
}
