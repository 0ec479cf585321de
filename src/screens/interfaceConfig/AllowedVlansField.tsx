import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OptionSheet } from '../../components/form/OptionSheet';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { KeyValueRow } from '../../components/KeyValueRow';
import type { Option } from '../../components/option';
import { RowGroup } from '../../components/RowGroup';
import {
  addVlans,
  applyTrunkEdit,
  subtractVlans,
  TRUNK_ACTIONS,
} from '../../lib/config/interface/allowedVlans';
import { getCommonValue, MIXED } from '../../lib/config/interface/formValues';
import { ALL_VLANS, formatVlanList, parseVlanList } from '../../lib/model/vlanList';
import type { InterfaceFormState } from './useInterfaceForm';

interface AllowedVlansFieldProps {
  state: InterfaceFormState;
  vlanOptions: Option<number>[];
}

/** Takes an action and VLANs, as the command line does, and shows the resulting list while the user types. */
export function AllowedVlansField({ state: { form, mode, ports }, vlanOptions }: AllowedVlansFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { action, vlans } = useWatch({ control: form.control, name: 'allowedVlans' });
  const enteredIds = parseVlanList(vlans) ?? [];
  const trunkEdit = { action, vlans: formatVlanList(enteredIds) };
  const editList = (vlanList: string) => applyTrunkEdit(vlanList, trunkEdit);
  const trunks =
    mode === MIXED ? ports.filter((port) => port.mode !== 'access' && port.mode !== 'routed') : ports;
  const currentLists = [...new Set(trunks.map(({ allowedVlans }) => allowedVlans))];
  const lostVlans = currentLists
    .map((vlanList) => subtractVlans(vlanList, editList(vlanList)))
    .reduce(addVlans, '');

  function describeLists(vlanLists: string[]): string {
    const vlanList = getCommonValue(vlanLists);
    if (vlanList === MIXED) return t('portAreas.interface.form.mixed');
    if (vlanList === ALL_VLANS) return t('portAreas.interface.form.allVlans');
    return vlanList.replaceAll(',', ', ') || t('common.none');
  }

  function toggleVlan(vlanId: number): void {
    const vlanIds = enteredIds.includes(vlanId)
      ? enteredIds.filter((id) => id !== vlanId)
      : [...enteredIds, vlanId];
    form.setValue('allowedVlans.vlans', formatVlanList(vlanIds), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <SegmentedField
        control={form.control}
        name="allowedVlans.action"
        label={t('portAreas.interface.form.allowedVlans')}
        options={TRUNK_ACTIONS.map((value) => ({
          value,
          label: t(`portAreas.interface.form.trunkActions.${value}`),
        }))}
      />
      {action !== 'all' && action !== 'none' && (
        <TextField
          control={form.control}
          name="allowedVlans.vlans"
          label={t(`portAreas.interface.form.vlanListLabels.${action}`)}
          placeholder={t('portAreas.interface.form.vlanListPlaceholder')}
          keyboard="list"
          trailing={
            <IconButton
              icon={ListChecks}
              size={20}
              label={t('portAreas.interface.form.chooseVlans')}
              onPress={() => setIsPickerOpen(true)}
            />
          }
        />
      )}
      <RowGroup>
        <KeyValueRow
          label={t('portAreas.interface.form.allowedNow')}
          value={describeLists(currentLists)}
          isMono
        />
        {currentLists.some((vlanList) => editList(vlanList) !== vlanList) && (
          <KeyValueRow
            label={t('portAreas.interface.form.allowedAfter')}
            value={describeLists(currentLists.map(editList))}
            isMono
          />
        )}
        {lostVlans !== '' && trunks.some((port) => port.mode === 'trunk') && (
          <KeyValueRow
            label={t('portAreas.interface.form.lostVlans')}
            value={describeLists([lostVlans])}
            tone="danger"
            isMono
          />
        )}
      </RowGroup>
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('portAreas.interface.form.chooseVlans')}
        options={vlanOptions}
        selectionRole="checkbox"
        isValueSelected={(vlanId) => enteredIds.includes(vlanId)}
        onSelect={toggleVlan}
        footer={<Button label={t('common.done')} onPress={() => setIsPickerOpen(false)} />}
      />
    </>
  );
}
