import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SecretField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'keyboard' | 'multiline' | 'secureTextEntry' | 'trailing'>,
) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      // While the secret is revealed, the default iOS keyboard replaces its quotes and double hyphens.
      keyboard="name"
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? t('components.form.hideSecret') : t('components.form.showSecret')}
          tone="muted"
          size={20}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
