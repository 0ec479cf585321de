import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../lib/format/joinDetails';
import { describePort } from '../../lib/hostSearch/describeResult';
import type { HostResult } from '../../lib/hostSearch/HostResult';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { RESULT_APPEARANCES } from './resultAppearances';
import { useOpenPort } from './useOpenPort';

export function ResultRow({ result: { kind, observation } }: { result: HostResult }) {
  const { t } = useTranslation();
  const openPort = useOpenPort(observation);
  const { icon, tone } = RESULT_APPEARANCES[kind];
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={joinDetails(observation.profile.name, abbreviateInterfaceName(observation.interfaceName))}
      subtitle={joinDetails(kind === 'uplinkTextMatch' && t('find.trace.uplink'), describePort(observation))}
      hasChevron
      onPress={openPort}
    />
  );
}
