import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/theme';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';

interface FootnoteProps {
  text: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Footnote({ text, icon, tone = 'muted' }: FootnoteProps) {
  return (
    <HStack align="flex-start" style={styles.footnote}>
      {icon && <Icon icon={icon} tone={tone} size={17} />}
      <Text variant="footnote" tone={tone}>
        {text}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  // The same inset as section titles and field labels.
  footnote: { paddingHorizontal: 2 },
});
