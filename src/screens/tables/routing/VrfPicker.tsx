import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectSheet } from '../../../components/form/SelectSheet';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useVrfs } from '../../../hooks/useVrfs';
import { describeError } from '../../../lib/format/describeError';
import { DEFAULT_VRF_NAME } from '../../../lib/model/layer3';
import { vrfTable } from '../../../lib/tables/vrfTable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

/** Reads the VRFs only while it is open, so that the routes need one request. */
export function VrfPicker({ vrfName, onChange }: { vrfName: string; onChange: (vrfName: string) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { data: vrfs, error, isFetching } = useVrfs({ isEnabled: isOpen });
  const vrfNames = vrfs
    ? vrfTable.sortRows(vrfs).map(({ name }) => name)
    : [...new Set([DEFAULT_VRF_NAME, vrfName])];

  function describeUnreadVrfs(): string {
    if (isFetching) return t('portDetail.loading');
    return t('tables.routes.vrfsUnread', {
      reason: error ? describeError(error).title : t('errors.offline.title'),
    });
  }

  return (
    <>
      <Touchable
        aria-label={t('tables.vrfName', { vrfName })}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="footnote" tone="muted">
          {t('tables.fields.vrf')}
        </Text>
        <Text variant="footnote" weight="medium" isMono numberOfLines={1} style={styles.name}>
          {vrfName}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      <SelectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('tables.fields.vrf')}
        subtitle={vrfs ? null : describeUnreadVrfs()}
        options={vrfNames.map((name) => ({ value: name, label: name }))}
        isMono
        value={vrfName}
        onChange={onChange}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 3,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  name: { flex: 1 },
}));
