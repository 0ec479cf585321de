import { useTranslation } from 'react-i18next';
import { bfdArea } from '../../lib/config/bfd/area';
import { AreaScreen } from '../configure/AreaScreen';
import { BfdBindingSections } from './BfdBindingSections';
import { BfdSessions } from './BfdSessions';
import { BfdTimerSections } from './BfdTimerSections';

export function BfdScreen() {
  const { t } = useTranslation();
  return (
    <AreaScreen area={bfdArea} title={t('routingAreas.bfd.title')} status={<BfdSessions />}>
      {(config) => (
        <>
          <BfdTimerSections config={config} />
          <BfdBindingSections config={config} />
        </>
      )}
    </AreaScreen>
  );
}
