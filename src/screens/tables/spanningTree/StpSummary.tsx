import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import type { SpanningTree } from '../../../lib/model/layer2';
import { getTopologyChangeAge, listBlockedPortNames } from '../../../lib/tables/stpTable';
import { InterfaceLinks } from '../../shared/InterfaceLinks';
import { LastChangeRow } from './LastChangeRow';

export function StpSummary({ spanningTree: { mode, instances } }: { spanningTree: SpanningTree }) {
  const { t } = useTranslation();
  const rootCount = instances.filter(({ isRoot }) => isRoot).length;
  const blockedPortNames = listBlockedPortNames(instances);
  const changeAges = instances.map(getTopologyChangeAge).filter((ageSeconds) => ageSeconds !== null);
  return (
    <>
      <RowGroup>
        <KeyValueRow label={t('tables.stp.mode')} value={mode && t(`tables.stp.modes.${mode}`)} />
        <KeyValueRow
          label={t('tables.stp.rootFor')}
          value={t('tables.stp.rootCount', { rootCount, instanceCount: instances.length })}
        />
        {changeAges.length > 0 && <LastChangeRow ageSeconds={Math.min(...changeAges)} />}
        {blockedPortNames.length === 0 && (
          <KeyValueRow label={t('tables.stp.blockedPorts')} value={t('common.none')} />
        )}
      </RowGroup>
      {blockedPortNames.length > 0 && (
        <Section title={t('tables.stp.blockedPorts')}>
          <InterfaceLinks interfaceNames={blockedPortNames} />
        </Section>
      )}
    </>
  );
}
