import type { Operation } from '../../drivers/operation';
import { t } from '../../i18n/i18n';
import { collectSecrets, isSecret, SECRET_MASK } from '../../model/secret';
import { ChangeRefusedError } from '../ChangeRefusedError';

type ConfigPair = [currentConfig: object, desiredConfig: object];

/** Alphanumeric, so that quoting and percent-encoding leave a token intact. */
const TOKEN_PATTERN = /TrunklineSecret\d+Token/g;

/** Equal secrets get equal tokens, so that a planner makes the same decisions as with the real values. */
function replaceWithTokens(configs: ConfigPair, secrets: string[]): ConfigPair {
  const json = JSON.stringify(configs, (_key, member: unknown) =>
    isSecret(member) && secrets.includes(member.secret)
      ? { ...member, secret: `TrunklineSecret${secrets.indexOf(member.secret)}Token` }
      : member,
  );
  return JSON.parse(json) as ConfigPair;
}

function countMasks(text: string): number {
  return text.split(SECRET_MASK).length - 1;
}

export function collectReadableSecrets(value: unknown): string[] {
  return [...new Set(collectSecrets(value))].filter((secret) => secret !== SECRET_MASK && secret !== '');
}

/**
 * Plans again with a token in place of each secret, and masks the tokens. Searching for a secret's text would also
 * mask a username that equals the password, and so reveal it. Returns undefined when there is no secret.
 */
export async function planMaskedOperations(
  configs: ConfigPair,
  planOperations: (...configs: ConfigPair) => Promise<Operation[]>,
): Promise<Operation[] | undefined> {
  const secrets = collectSecrets(configs);
  if (secrets.length === 0) return undefined;
  const planJson = async (replacedSecrets: string[]) =>
    JSON.stringify(await planOperations(...replaceWithTokens(configs, replacedSecrets)));

  const json = await planJson(collectReadableSecrets(configs));
  // A mask that vanishes with the write-only secrets would be sent as a password; one in a description remains.
  if (countMasks(json) > countMasks(await planJson(secrets)))
    throw new ChangeRefusedError(t('changes.refusal.maskedSecret'));
  return JSON.parse(json.replace(TOKEN_PATTERN, SECRET_MASK)) as Operation[];
}

/** Masks secrets in text from the switch, which can echo a command, a URL or a JSON payload. */
export function scrubSecrets(text: string, secrets: string[]): string {
  return secrets
    .flatMap((secret) => [secret, encodeURIComponent(secret), JSON.stringify(secret).slice(1, -1)])
    .sort((left, right) => right.length - left.length)
    .reduce((scrubbedText, spelling) => scrubbedText.replaceAll(spelling, SECRET_MASK), text);
}
