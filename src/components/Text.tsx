import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type Tone } from '../theme/theme';
import { fontFamilies, textVariants, type FontWeight, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  isMono?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  isMono,
  align,
  style,
  ...textProps
}: TextProps) {
  const { toneColors } = useTheme();
  const { fontSize, lineHeight, weight: defaultWeight, maxScale } = textVariants[variant];
  const fontFamily = fontFamilies[isMono ? 'mono' : 'sans'][weight ?? defaultWeight];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        { fontFamily, fontSize, lineHeight, color: toneColors[tone], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
