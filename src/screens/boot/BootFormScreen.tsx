import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RadioCardField } from '../../components/form/RadioCardField';
import type { Option } from '../../components/option';
import { useFlashListing } from '../../hooks/useFlashListing';
import { bootArea } from '../../lib/config/boot/area';
import { getImageKind, type ImageKind } from '../../lib/config/boot/imageFiles';
import { type BootConfig, createBootFormSchema } from '../../lib/config/boot/schema';
import { setObject } from '../../lib/config/objectChanges';
import { formatBytes } from '../../lib/format/numbers';
import type { BootImageSet, FlashFile } from '../../lib/model/system';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';
import { QueryContent } from '../shared/QueryContent';
import { InstallModeCallout } from './InstallModeCallout';

function listImageOptions(files: FlashFile[], kind: ImageKind): Option[] {
  return files
    .filter((file) => getImageKind(file) === kind)
    .map(({ name, sizeBytes }) => ({ value: name, label: name, detail: formatBytes(sizeBytes) }));
}

export function BootFormScreen({ route }: RouteProps<'BootForm'>) {
  const { t } = useTranslation();
  return (
    <AreaFormLoader area={bootArea} title={t('boot.form.title')}>
      {(formProps) => <BootForm {...formProps} chosenImages={route.params} />}
    </AreaFormLoader>
  );
}

function BootForm({
  chosenImages,
  ...formProps
}: AreaFormProps<BootConfig> & { chosenImages: Partial<BootImageSet> }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const flashQuery = useFlashListing();
  const { command, fallbackUrls, isInstallMode, needsKickstart, unmodelledLines } = config.context;
  const { systemImage, kickstartImage } = { ...config.variables.images, ...chosenImages };
  const form = useForm({
    resolver: zodResolver(createBootFormSchema(config)),
    defaultValues: { systemImage: systemImage ?? '', kickstartImage: kickstartImage ?? '' },
  });

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(images) => setObject(config, 'variables', 'images', images)}
    >
      {isInstallMode && <InstallModeCallout />}
      <QueryContent query={flashQuery} isCompact>
        {({ files }) =>
          (needsKickstart ? (['system', 'kickstart'] as const) : (['system'] as const)).map((kind) => (
            <RadioCardField
              key={kind}
              control={form.control}
              name={`${kind}Image`}
              label={t(`boot.form.${kind}Image`)}
              hint={t(`boot.form.${kind}ImageHint`)}
              options={listImageOptions(files, kind)}
            />
          ))
        }
      </QueryContent>
      <UnmodelledConfig lines={[...unmodelledLines, ...fallbackUrls.map((url) => `${command} ${url}`)]} />
    </ChangeForm>
  );
}
