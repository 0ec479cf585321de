import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useRuntime } from '../../hooks/useRuntime';
import { parseProfileCsv } from '../../lib/profiles/parseProfileCsv';
import { MAX_CSV_BYTE_COUNT } from '../../lib/profiles/readCsvTable';
import type { RouteProps } from '../navigation/routeParams';
import { DiscardGuard } from '../shared/DiscardGuard';

export function ImportScreen({ navigation }: RouteProps<'Import'>) {
  const { t } = useTranslation();
  const { filePicker } = useRuntime().services;
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { pastedText: '' } });
  const [fileErrorMessage, setFileErrorMessage] = useState<string | null>(null);
  const hasPastedText = formState.isDirty;

  function openPreview(sourceName: string, text: string, showError: (message: string) => void): void {
    const result = parseProfileCsv(text);
    if ('errorMessage' in result) return showError(result.errorMessage);
    Keyboard.dismiss();
    navigation.navigate('ImportPreview', { sourceName, csv: result });
  }

  const { mutate: pickFile, isPending } = useMutation({
    mutationFn: () => filePicker.pickTextFile(MAX_CSV_BYTE_COUNT),
    onMutate: () => setFileErrorMessage(null),
    onSuccess(file) {
      if (file.status === 'picked') openPreview(file.fileName, file.text, setFileErrorMessage);
      if (file.status === 'tooLarge') setFileErrorMessage(t('inventory.fileErrors.tooLarge'));
    },
    onError: () => setFileErrorMessage(t('inventory.fileErrors.unreadable')),
  });

  const submitPastedText = handleSubmit(({ pastedText }) => {
    setFileErrorMessage(null);
    openPreview(t('inventory.import.pastedSource'), pastedText, (message) =>
      setError('pastedText', { message }),
    );
  });

  return (
    <Screen
      title={t('inventory.import.title')}
      onBack={() => navigation.goBack()}
      footer={
        <>
          {fileErrorMessage && (
            <Callout
              tone="danger"
              icon={CircleAlert}
              title={t('inventory.fileErrors.title')}
              detail={fileErrorMessage}
            />
          )}
          <ButtonRow>
            <Button
              variant={hasPastedText ? 'secondary' : 'primary'}
              icon={hasPastedText ? undefined : FolderOpen}
              label={t('inventory.import.chooseFile')}
              isLoading={isPending}
              onPress={() => pickFile()}
            />
            {hasPastedText && (
              <Button label={t('inventory.import.preview')} onPress={() => void submitPastedText()} />
            )}
          </ButtonRow>
        </>
      }
    >
      <Callout
        isProminent
        icon={FileSpreadsheet}
        title={t('inventory.import.heading')}
        detail={t('inventory.import.detail')}
      />
      <TextField
        control={control}
        name="pastedText"
        label={t('inventory.import.pasteLabel')}
        placeholder={t('inventory.import.pastePlaceholder')}
        multiline
        isMono
        onChangeText={() => setFileErrorMessage(null)}
      />
      <Section title={t('inventory.import.columnsTitle')} footnote={t('inventory.import.limits')}>
        <RowGroup>
          <ListRow
            title={t('inventory.import.requiredColumns')}
            subtitle={t('inventory.import.requiredColumnNames')}
          />
          <ListRow
            title={t('inventory.import.optionalColumns')}
            subtitle={t('inventory.import.optionalColumnNames')}
          />
        </RowGroup>
      </Section>
      <DiscardGuard hasEdits={hasPastedText} />
    </Screen>
  );
}
