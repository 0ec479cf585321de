import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesConfirmation } from '../lib/format/matchesConfirmation';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { TypedConfirmation } from './TypedConfirmation';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that the owner can show progress or a failure in it. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** Text that the user must type before confirming. */
  confirmationText?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  confirmationText,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  if (!sheetProps.isOpen && typedText !== '') setTypedText('');
  const isConfirmed = confirmationText === undefined || matchesConfirmation(typedText, confirmationText);
  return (
    <Sheet
      {...sheetProps}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheetProps.onClose}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled || !isConfirmed}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
      {confirmationText !== undefined && (
        <TypedConfirmation expectedText={confirmationText} onChangeText={setTypedText} />
      )}
    </Sheet>
  );
}
