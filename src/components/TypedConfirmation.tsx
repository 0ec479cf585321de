import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { matchesConfirmation } from '../lib/format/matchesConfirmation';
import { Icon } from './Icon';
import { Input } from './Input';
import { VStack } from './Stack';
import { Text } from './Text';

interface TypedConfirmationProps {
  expectedText: string;
  /** Receives the typed text, for the caller to check with matchesConfirmation. */
  onChangeText: (typedText: string) => void;
  /** Replaces "To confirm, type". */
  prompt?: string;
}

/** Holds its own text: a value passed through a sheet's portal arrives a render late and moves the caret. */
export function TypedConfirmation({ expectedText, onChangeText, prompt }: TypedConfirmationProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const isMatch = matchesConfirmation(typedText, expectedText);
  const promptText = prompt ?? t('components.typeToConfirm');

  function handleChangeText(nextText: string) {
    if (!isMatch && matchesConfirmation(nextText, expectedText)) {
      void notificationAsync(NotificationFeedbackType.Warning);
    }
    setTypedText(nextText);
    onChangeText(nextText);
  }

  return (
    <VStack gap="sm">
      <Text variant="footnote" weight="medium" tone="muted">
        {promptText}{' '}
        <Text variant="footnote" weight="medium" isMono>
          {expectedText}
        </Text>
      </Text>
      <Input
        aria-label={`${promptText} ${expectedText}`}
        isMono
        returnKeyType="done"
        value={typedText}
        onChangeText={handleChangeText}
        trailing={
          isMatch && (
            <View accessible role="img" aria-label={t('components.confirmationMatches')}>
              <Icon icon={Check} tone="success" />
            </View>
          )
        }
      />
    </VStack>
  );
}
