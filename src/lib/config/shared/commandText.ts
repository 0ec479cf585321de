import { DEFAULT_VRF_NAME } from '../../model/layer3';

/** Builds a command from the parts that are present. The number 0 counts as absent. */
export function joinKeywords(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

export function indentLines(lines: string[]): string[] {
  return lines.map((line) => `  ${line}`);
}

export function formatVrfKeyword(vrfName: string): string | null {
  return vrfName === DEFAULT_VRF_NAME ? null : `vrf ${vrfName}`;
}
