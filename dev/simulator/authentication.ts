import { Base64, Latin1 } from 'crypto-es';
import type { Credential } from '../../src/lib/transport/credential';

/** Returns null when the Authorization header is absent or is not Basic. */
export function decodeBasicAuthorization(header: string | undefined): Credential | null {
  const encodedLogin = /^Basic ([A-Za-z0-9+/]+=*)$/i.exec(header ?? '')?.[1];
  if (!encodedLogin) return null;
  const [username = '', ...passwordParts] = Latin1.stringify(Base64.parse(encodedLogin)).split(':');
  return passwordParts.length > 0 ? { username, password: passwordParts.join(':') } : null;
}
