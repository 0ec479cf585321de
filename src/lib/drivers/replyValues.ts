import { SwitchError } from '../model/switchError';

/** Accessors for untyped switch replies. A missing or mistyped scalar is null, never 0. */
export type ReplyObject = Record<string, unknown>;

export function isReplyObject(value: unknown): value is ReplyObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function createShapeError(subject: string, expectedShape: string): SwitchError {
  return new SwitchError('unexpectedReply', `${subject} must be ${expectedShape}`);
}

export function requireObject(value: unknown, subject: string): ReplyObject {
  if (!isReplyObject(value)) throw createShapeError(subject, 'an object');
  return value;
}

/** Follows member names; undefined if any is absent. */
export function getMember(value: unknown, ...memberNames: string[]): unknown {
  return memberNames.reduce((parent, name) => (isReplyObject(parent) ? parent[name] : undefined), value);
}

/** Both APIs send one row as a bare object and no rows as an absent member. */
export function readRows(value: unknown, subject: string): ReplyObject[] {
  if (value === undefined || value === null) return [];
  const rows: unknown[] = Array.isArray(value) ? value : [value];
  if (!rows.every(isReplyObject)) throw createShapeError(subject, 'an object or an array of objects');
  return rows;
}

/** Trims padding; empty text is null. */
export function readString(value: unknown): string | null {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? value.trim() || null : null;
}

export function readNumber(value: unknown): number | null {
  const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

export function readBigInt(value: unknown): bigint | null {
  if (typeof value === 'number') return Number.isInteger(value) && value >= 0 ? BigInt(value) : null;
  return typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? BigInt(value) : null;
}

/** Both APIs send a repeated value as an array, and a single one bare. */
export function readStrings(value: unknown): string[] {
  return [value].flat().flatMap((item) => readString(item) ?? []);
}

/** A large table repeats few distinct ports and protocols, so each is converted once. */
export function memoizeReader<Result>(readValue: (value: unknown) => Result): (value: unknown) => Result {
  const resultByValue = new Map<unknown, Result>();
  return (value) => {
    let result = resultByValue.get(value);
    if (result === undefined) {
      result = readValue(value);
      resultByValue.set(value, result);
    }
    return result;
  };
}
