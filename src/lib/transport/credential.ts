import { Base64, Utf8 } from 'crypto-es';

export interface Credential {
  username: string;
  password: string;
}

export function formatBasicAuthorization({ username, password }: Credential): string {
  return `Basic ${Base64.stringify(Utf8.parse(`${username}:${password}`))}`;
}
