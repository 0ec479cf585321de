import { decodeBasicAuthorization } from '../authentication';
import { hashText } from '../counters';
import type { SimulatorRequest } from '../SimulatedDevice';
import { findLogin } from './areas/users';
import type { NxosState } from './NxosState';
import type { Login } from './runCommands';

const COOKIE_LIFETIME_SECONDS = 600;

type Authenticator = (
  request: SimulatorRequest,
) => { login: Login; responseHeaders: Record<string, string> } | null;

/** A cookie keeps the roles that its user had at login, and outlives a password change. */
export function createAuthenticator(state: NxosState): Authenticator {
  let sessions: { cookie: string; login: Login; expiresAt: number }[] = [];
  let loginCount = 0;

  return ({ headers }) => {
    const now = state.getCurrentTime();
    sessions = sessions.filter(({ expiresAt }) => expiresAt > now);
    const sentCookies = headers.cookie?.split(/;\s*/) ?? [];
    const session = sessions.find(({ cookie }) => sentCookies.includes(cookie));
    const responseHeaders: Record<string, string> = {};
    if (session) return { login: session.login, responseHeaders };

    const credential = decodeBasicAuthorization(headers.authorization);
    const login = credential && findLogin(state.config, credential);
    if (!login) return null;
    const cookie = `nxapi_auth=${login.username}:${hashText(state.definition.serial)}${++loginCount}`;
    sessions.push({ cookie, login, expiresAt: now + COOKIE_LIFETIME_SECONDS * 1000 });
    responseHeaders['set-cookie'] = `${cookie}; Secure; HttpOnly`;
    return { login, responseHeaders };
  };
}
