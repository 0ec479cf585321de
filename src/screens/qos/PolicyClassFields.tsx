import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { FieldRow } from '../../components/form/FieldRow';
import { SelectField } from '../../components/form/SelectField';
import { SelectSheet } from '../../components/form/SelectSheet';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { HStack, VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  createClassFormValues,
  type PolicyMapFormOutput,
  type PolicyMapFormValues,
} from '../../lib/config/qos/formSchemas';
import { createPolicyClass, DEFAULT_CLASS_NAME, type QosConfig } from '../../lib/config/qos/schema';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { COS_OPTIONS, describeConditions, DSCP_OPTIONS } from './qosText';

type PolicyMapControl = Control<PolicyMapFormValues, unknown, PolicyMapFormOutput>;

export function PolicyClassFields({
  control,
  classMaps,
}: {
  control: PolicyMapControl;
  classMaps: QosConfig['classMaps'];
}) {
  const { t } = useTranslation('translation', { keyPrefix: 'policyAreas.qos.form' });
  const [isChoosingClass, setIsChoosingClass] = useState(false);
  const { fields, insert, remove } = useFieldArray({ control, name: 'classes' });
  const classOptions = [
    ...Object.entries(classMaps).map(([value, classMap]) => ({
      value,
      label: value,
      detail: describeConditions(classMap),
    })),
    { value: DEFAULT_CLASS_NAME, label: DEFAULT_CLASS_NAME, detail: t('defaultClass') },
  ];
  const unusedOptions = classOptions.filter(
    ({ value }) => !fields.some(({ className }) => className === value),
  );

  function addClass(className: string): void {
    const index = fields.filter((field) => field.className !== DEFAULT_CLASS_NAME).length;
    insert(index, createClassFormValues(createPolicyClass(className)), { shouldFocus: false });
  }

  return (
    <>
      {fields.map(({ id, className, unmodelledLines }, index) => (
        <Card key={id}>
          <HStack>
            <VStack gap="none" flex={1}>
              <Text role="heading" weight="medium" isMono>
                {className}
              </Text>
              <Text variant="footnote" tone="muted">
                {classOptions.find(({ value }) => value === className)?.detail}
              </Text>
            </VStack>
            <IconButton
              icon={Trash}
              tone="muted"
              size={20}
              label={t('removeClass', { className })}
              onPress={() => remove(index)}
            />
          </HStack>
          <ActionFields control={control} index={index} unmodelledLines={unmodelledLines} />
        </Card>
      ))}
      {fields.length > 1 && <Footnote text={t('classOrder')} />}
      {unusedOptions.length > 0 && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('addClass')}
          onPress={() => setIsChoosingClass(true)}
        />
      )}
      <SelectSheet
        isOpen={isChoosingClass}
        onClose={() => setIsChoosingClass(false)}
        title={t('addClass')}
        options={unusedOptions}
        value={null}
        onChange={addClass}
        isMono
      />
    </>
  );
}

/** A field is hidden when its value would overwrite an action that the form cannot represent. */
function ActionFields({
  control,
  index,
  unmodelledLines,
}: {
  control: PolicyMapControl;
  index: number;
  unmodelledLines: string[];
}) {
  const { t } = useTranslation('translation', { keyPrefix: 'policyAreas.qos.form' });
  const isEditable = (actionPattern: RegExp) => !unmodelledLines.some((line) => actionPattern.test(line));
  return (
    <>
      <FieldRow>
        {isEditable(/^set (ip )?dscp/) && (
          <SelectField
            control={control}
            name={`classes.${index}.dscp`}
            label={t('setDscp')}
            options={DSCP_OPTIONS}
            noneValue={null}
          />
        )}
        {isEditable(/^set cos/) && (
          <SelectField
            control={control}
            name={`classes.${index}.cos`}
            label={t('setCos')}
            options={COS_OPTIONS}
            noneValue={null}
          />
        )}
      </FieldRow>
      {isEditable(/^police/) && (
        <TextField
          control={control}
          name={`classes.${index}.policeBitsPerSecond`}
          label={t('rate')}
          hint={t('rateHint')}
          placeholder={t('ratePlaceholder')}
          keyboard="list"
        />
      )}
      <UnmodelledConfig lines={unmodelledLines} />
    </>
  );
}
