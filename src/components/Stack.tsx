import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
  canWrap?: boolean;
}

export function VStack({ gap = 'md', align, justify, flex, canWrap, style, ...viewProps }: StackProps) {
  const gapSize = gap === 'none' ? 0 : spacing[gap];
  const layoutStyle: FlexStyle = {
    rowGap: gapSize,
    columnGap: gapSize,
    alignItems: align,
    justifyContent: justify,
    flexWrap: canWrap ? 'wrap' : 'nowrap',
    flex,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}

export function HStack({ gap = 'sm', align = 'center', style, ...stackProps }: StackProps) {
  return <VStack gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...stackProps} />;
}
