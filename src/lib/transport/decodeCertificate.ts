import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate, type Name } from '@peculiar/asn1-x509';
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

function formatSubject(subject: Name): string | null {
  const attributes: string[] = [];
  for (const relativeName of subject) {
    for (const { type, value } of relativeName) {
      attributes.push(`${ATTRIBUTE_NAMES_BY_OID[type] ?? type}=${value.toString()}`);
    }
  }
  return attributes.join(', ') || null;
}

export function decodeCertificate(base64Der: string): PeerCertificate {
  const fingerprint = SHA256(Base64.parse(base64Der)).toString();
  try {
    const der = Uint8Array.from(atob(base64Der), (character) => character.charCodeAt(0));
    const { subject, validity } = AsnConvert.parse(der, Certificate).tbsCertificate;
    const expiryDate = validity.notAfter.getTime();
    return { fingerprint, subject: formatSubject(subject), expiresAt: expiryDate.getTime() };
  } catch {
    // A pin needs only the fingerprint, so a malformed certificate can still be trusted.
    return { fingerprint, subject: null, expiresAt: null };
  }
}
