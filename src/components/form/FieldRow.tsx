import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { HStack, VStack } from '../Stack';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

interface FieldRowProps {
  /** Relative widths, such as `[3, 1]` for a host and a port. Equal by default. */
  weights?: readonly number[];
  children: ReactNode;
}

export function FieldRow({ weights = [], children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) return <VStack>{children}</VStack>;
  return (
    <HStack gap="md" align="flex-start">
      {Children.map(
        children,
        (child, index) => child && <View style={{ flex: weights[index] ?? 1 }}>{child}</View>,
      )}
    </HStack>
  );
}
