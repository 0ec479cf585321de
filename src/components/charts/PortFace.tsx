import { StyleSheet, Text, View } from 'react-native';
import { fixedColors } from '../../theme/colors';
import { fontFamilies } from '../../theme/typography';
import { getPortColors, getPortGlyph, type PortAppearance } from './portAppearance';

export type PortSize = 'compact' | 'full';

interface PortFaceProps {
  appearance: PortAppearance;
  size: PortSize;
  number?: number;
}

/** Its text does not scale, because the port's size is fixed by the chassis. */
export function PortFace({ appearance, size, number }: PortFaceProps) {
  const { fillColor, textColor } = getPortColors(appearance);
  const glyph = getPortGlyph(appearance);
  const isCompact = size === 'compact';
  const isGlyphOnly = isCompact && glyph?.length === 1;
  return (
    <View
      style={[
        styles.face,
        styles[size],
        appearance.tone === 'disabled' && styles.disabled,
        { backgroundColor: fillColor },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.smallText,
          isCompact ? isGlyphOnly && styles.glyph : styles.largeText,
          { color: textColor },
        ]}
      >
        {isGlyphOnly ? glyph : number}
      </Text>
      {!isCompact && glyph ? (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.smallText, styles.glyph, { color: textColor }]}
        >
          {glyph}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
  compact: { height: 17, borderRadius: 3 },
  full: { height: 40, borderRadius: 7 },
  disabled: { borderWidth: 1, borderStyle: 'dashed', borderColor: fixedColors.portOutline },
  smallText: { fontFamily: fontFamilies.mono.semibold, fontSize: 9, lineHeight: 12 },
  largeText: { fontSize: 14, lineHeight: 17 },
  glyph: { fontSize: 11, lineHeight: 13 },
});
