import type { ReplyObject } from '../../drivers/replyValues';
import { joinKeywords } from './commandText';
import { formatUnmodelledLeaves } from './iosxe/leaves';

/** Options of one object that its form does not show. A plan that recreates the object repeats them. Never secret. */
export interface UnmodelledOptions {
  /** Part of an NX-OS command. */
  otherKeywords?: string;
  /** Members of an IOS-XE list entry. */
  otherLeaves?: ReplyObject;
}

export function keepKeywords(text: string): UnmodelledOptions {
  const otherKeywords = joinKeywords(...text.split(' '));
  return otherKeywords ? { otherKeywords } : {};
}

export function keepLeaves(otherLeaves: ReplyObject): UnmodelledOptions {
  return Object.keys(otherLeaves).length > 0 ? { otherLeaves } : {};
}

/** Members of the native model as text, with secrets masked. */
export function formatNativeLines(members: ReplyObject): string[] {
  const absentNames = Object.keys(members).filter((name) => members[name] === undefined);
  return formatUnmodelledLeaves(members, absentNames);
}

export function formatUnmodelledOptions({
  otherKeywords,
  otherLeaves = {},
}: UnmodelledOptions = {}): string[] {
  return otherKeywords ? [otherKeywords] : formatNativeLines(otherLeaves);
}
