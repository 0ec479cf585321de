export const darkColors = {
  background: '#0B0F14',
  surface: '#151B24',
  surfaceRaised: '#1F2834',
  border: '#2A3545',
  text: '#E9EEF5',
  textMuted: '#9CA9BA',
  accent: '#62A8FF',
  onAccent: '#06121F',
  success: '#3DD68C',
  warning: '#FFB224',
  danger: '#FF7278',
};

export type Colors = typeof darkColors;

export const lightColors: Colors = {
  background: '#F2F4F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E8ECF2',
  border: '#D9DFE8',
  text: '#101720',
  textMuted: '#556275',
  accent: '#0A58CF',
  onAccent: '#FFFFFF',
  success: '#0A6E41',
  warning: '#8A4F00',
  danger: '#B91F26',
};

/** Identical in both themes. */
export const fixedColors = {
  chassis: '#070A0E',
  caution: '#FF9F1A',
  onCaution: '#1D1200',
  backdrop: '#00000099',
  switchThumb: '#FFFFFF',
  switchTrack: '#7F8B9C',
  portOutline: '#556275',
};

/** Port fills for categories such as VLANs and speeds. Each is light enough for dark text. */
export const categoryColors = [
  '#62A8FF',
  '#3DD68C',
  '#C79BFF',
  '#FFD166',
  '#4FD8E8',
  '#FF9ECF',
  '#B5E35B',
  '#FFA66B',
] as const;

/** Returns the six-digit `hexColor` at 12% opacity. */
export function getTint(hexColor: string): string {
  return `${hexColor}1F`;
}
