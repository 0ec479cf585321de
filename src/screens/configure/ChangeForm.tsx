import { useRoute } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useConnectionStatus } from '../../hooks/useSwitchSession';
import { DiscardGuard } from '../shared/DiscardGuard';
import { SwitchScreen } from '../shared/SwitchScreen';
import type { AreaFormProps } from './AreaFormLoader';
import { usePreviewChange } from './usePreviewChange';

export interface ChangeFormProps<
  Config extends object,
  Values extends FieldValues,
  Output,
> extends AreaFormProps<Config> {
  form: UseFormReturn<Values, unknown, Output>;
  buildDesiredConfig: (values: Output) => Config;
  /** Adds a button that previews the object's deletion. */
  deletion?: { label: string; buildDesiredConfig: () => Config } | false;
  /** False when the fields are inside a CardList. */
  isScrollable?: boolean;
  /** For a form with edits outside its values. The preview button shows the count, and leaving asks first. */
  editCount?: number;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every configuration form: validation, the way to the preview, and the discard prompt. */
export function ChangeForm<Config extends object, Values extends FieldValues, Output>({
  area,
  config,
  form,
  buildDesiredConfig,
  deletion,
  editCount = 0,
  children,
  ...screenProps
}: ChangeFormProps<Config, Values, Output>) {
  const { t } = useTranslation();
  const isDisconnected = useConnectionStatus() !== 'connected';
  const { isDirty, errors } = useFormState({ control: form.control });
  const { previewChange, refusal } = usePreviewChange(area, useRoute().key);
  const submitForm = form.handleSubmit((values) => previewChange(config, buildDesiredConfig(values)));
  // An invalid field can be scrolled out of view.
  const notice = Object.keys(errors).length > 0 ? t('configure.invalidFields') : refusal;

  return (
    <SwitchScreen
      {...screenProps}
      footer={
        <>
          {notice && <Callout tone="warning" icon={CircleAlert} title={notice} />}
          <Button
            label={editCount > 0 ? t('configure.previewCount', { count: editCount }) : t('configure.preview')}
            isDisabled={isDisconnected}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {children}
      {deletion && (
        <Button
          variant="secondaryDanger"
          icon={Trash}
          label={deletion.label}
          isDisabled={isDisconnected}
          onPress={() => previewChange(config, deletion.buildDesiredConfig())}
        />
      )}
      <DiscardGuard hasEdits={isDirty || editCount > 0} />
    </SwitchScreen>
  );
}
