import { useQueryClient } from '@tanstack/react-query';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../src/components/IconButton';
import { useRuntime } from '../../src/hooks/useRuntime';
import { radii } from '../../src/theme/metrics';
import { createThemedStyles } from '../../src/theme/theme';
import type { DevEnvironment } from '../createDevEnvironment';
import { createDevControls } from './devControls';
import { DevMenuScreen } from './DevMenuScreen';

export function DevMenu({ environment }: { environment: DevEnvironment }) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const styles = useStyles();
  const [controls] = useState(() => createDevControls(environment, runtime, queryClient));
  const [visibility, setVisibility] = useState<'hidden' | 'closed' | 'open'>('closed');

  useEffect(() => {
    globalThis.trunklineDev = { ...controls, hideMenu: () => setVisibility('hidden') };
  }, [controls]);

  if (visibility === 'hidden') return null;
  return visibility === 'open' ? (
    <View style={StyleSheet.absoluteFill}>
      <DevMenuScreen controls={controls} onClose={() => setVisibility('closed')} />
    </View>
  ) : (
    <View style={styles.button}>
      <IconButton
        icon={Wrench}
        size={18}
        tone="muted"
        label="Dev menu"
        onPress={() => setVisibility('open')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: -8,
    top: '62%',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
}));
