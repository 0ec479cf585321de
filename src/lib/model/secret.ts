export const SECRET_MASK = '********';

/** A password, key or community inside a configuration. The wrapper lets the pipeline find and mask every one. */
export interface Secret {
  secret: string;
}

/** Stands for a password or key that the switch keeps hashed or encrypted. It is never sent. */
export const STORED_SECRET: Secret = { secret: SECRET_MASK };

export function isSecret(value: unknown): value is Secret {
  return typeof value === 'object' && value !== null && 'secret' in value && typeof value.secret === 'string';
}

/** Returns a deep copy of JSON-compatible data with every Secret masked. */
export function maskSecrets<Value>(value: Value): Value {
  const json = JSON.stringify(value, (_key, member: unknown) =>
    isSecret(member) ? { secret: SECRET_MASK } : member,
  );
  return JSON.parse(json) as Value;
}

export function collectSecrets(value: unknown): string[] {
  if (isSecret(value)) return [value.secret];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(collectSecrets) : [];
}
