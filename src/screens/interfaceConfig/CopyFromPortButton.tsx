import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectSheet } from '../../components/form/SelectSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getEffectiveSettings } from '../../lib/config/interface/editableFields';
import { copyFormValues } from '../../lib/config/interface/formValues';
import { joinDetails } from '../../lib/format/joinDetails';
import { useInterfaceOptions } from '../configure/pickerOptions';
import type { InterfaceFormState } from './useInterfaceForm';

/** Fills the form from another port. Nothing is sent until the user previews the result. */
export function CopyFromPortButton({ state: { config, form } }: { state: InterfaceFormState }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [sourceName, setSourceName] = useState<string | null>(null);
  const options = useInterfaceOptions('physical', 'portChannel').flatMap(({ value, label }) => {
    const { description, mode, accessVlanId } = getEffectiveSettings(config, value);
    if (!config.interfaces[value] || mode === 'other') return [];
    const summary =
      mode === 'access'
        ? t('interfaces.vlan', { vlanId: accessVlanId })
        : t(`portAreas.interface.modes.${mode}`);
    return { value, label, detail: joinDetails(description, summary) };
  });
  const source = options.find(({ value }) => value === sourceName);

  function copyPort(name: string): void {
    setSourceName(name);
    form.reset(copyFormValues(form.getValues(), config, name), { keepDefaultValues: true });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Copy}
          title={
            source
              ? t('portAreas.interface.form.copied', { name: source.label })
              : t('portAreas.interface.form.copy')
          }
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <SelectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('portAreas.interface.form.copy')}
        subtitle={t('portAreas.interface.form.copyDetail')}
        isMono
        options={options}
        value={sourceName}
        onChange={copyPort}
      />
    </>
  );
}
