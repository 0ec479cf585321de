import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { VlanList } from './VlanList';

export function VlanAreaScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const editVlan = useCallback((vlanId: number) => openEditor('VlanForm', { vlanId }), [openEditor]);
  return <VlanList title={t('vlans.areaTitle')} onSelectVlan={editVlan} />;
}
