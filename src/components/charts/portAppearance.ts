import { darkColors, fixedColors } from '../../theme/colors';

/** `muted` is an unlit port; `disabled` is a dashed outline. */
export type PortTone = 'success' | 'warning' | 'danger' | 'accent' | 'muted' | 'disabled';

export interface PortAppearance {
  tone?: PortTone;
  /** A light fill that overrides `tone`, such as one of `categoryColors`. */
  color?: string;
  /** Up to four characters. The compact map has space for one only, shown in place of the port number. */
  glyph?: string;
}

export interface MappedPort extends PortAppearance {
  name: string;
  /** What the fill means, such as `Up` or `VLAN 30`. Screen readers announce it after the name. */
  label: string;
}

/** The chassis is dark in both themes, so ports always use the dark palette. */
export function getPortColors({ tone = 'muted', color }: PortAppearance) {
  if (color) return { fillColor: color, textColor: darkColors.onAccent };
  if (tone === 'disabled') return { fillColor: fixedColors.chassis, textColor: darkColors.textMuted };
  if (tone === 'muted') return { fillColor: darkColors.surfaceRaised, textColor: darkColors.textMuted };
  return { fillColor: darkColors[tone], textColor: darkColors.onAccent };
}

/** Warning and danger fills always get a glyph, so that colour is never their only mark. */
export function getPortGlyph({ tone, glyph }: PortAppearance): string | undefined {
  if (tone === 'warning') return glyph ?? '!';
  if (tone === 'danger') return glyph ?? '×';
  return glyph;
}
