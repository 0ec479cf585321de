import Bell from 'lucide-react-native/icons/bell';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Gauge } from '../../components/charts/Gauge';
import { Footnote } from '../../components/Footnote';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StatTile } from '../../components/StatTile';
import { TileGrid } from '../../components/TileGrid';
import { describeAlarm } from '../../lib/format/describeAlarm';
import { describeError } from '../../lib/format/describeError';
import { formatPercent } from '../../lib/format/numbers';
import { type Alarm, listAlarms } from '../../lib/model/alarms';
import {
  computeMemoryPercent,
  HIGH_USAGE_PERCENT,
  type OverviewWithHistory,
} from '../../lib/model/overviewHistory';
import type { Tone } from '../../theme/theme';
import { useAppNavigation } from '../navigation/useAppNavigation';

const MAX_LISTED_ALARMS = 4;

function getWorstAlarmTone(alarms: readonly Alarm[]): Tone {
  if (alarms.length === 0) return 'muted';
  return alarms.some(({ severity }) => severity === 'critical') ? 'danger' : 'warning';
}

export function HealthSummary({ overview }: { overview: OverviewWithHistory }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { resources, environment } = overview;
  const alarms = listAlarms(overview);
  const hiddenAlarmCount = alarms.length - MAX_LISTED_ALARMS;
  const openDiagnostics = () => navigation.navigate('Diagnostics');

  return (
    <>
      <TileGrid>
        <UsageTile label={t('dashboard.cpu')} percent={resources.data?.cpuPercent ?? null} />
        <UsageTile label={t('dashboard.memory')} percent={computeMemoryPercent(resources.data)} />
        <StatTile
          value={String(alarms.length)}
          label={t('dashboard.alarmCount', { count: alarms.length })}
          graphic={<Icon icon={Bell} size={26} tone={getWorstAlarmTone(alarms)} />}
          onPress={openDiagnostics}
        />
      </TileGrid>
      {alarms.length > 0 && (
        <RowGroup>
          {alarms.slice(0, MAX_LISTED_ALARMS).map((alarm, index) => (
            <AlarmRow key={index} alarm={alarm} />
          ))}
          {hiddenAlarmCount > 0 && (
            <ListRow
              title={t('dashboard.moreAlarms', { count: hiddenAlarmCount })}
              titleTone="accent"
              hasChevron
              onPress={openDiagnostics}
            />
          )}
        </RowGroup>
      )}
      {environment.error && (
        <Footnote
          icon={Info}
          text={t('dashboard.environmentUnread', { cause: describeError(environment.error).title })}
        />
      )}
    </>
  );
}

function UsageTile({ label, percent }: { label: string; percent: number | null }) {
  const navigation = useAppNavigation();
  const tone = percent !== null && percent >= HIGH_USAGE_PERCENT ? 'warning' : 'accent';
  return (
    <StatTile
      value={formatPercent(percent)}
      label={label}
      graphic={<Gauge percent={percent} tone={tone} />}
      onPress={() => navigation.navigate('Hardware')}
    />
  );
}

function AlarmRow({ alarm }: { alarm: Alarm }) {
  const navigation = useAppNavigation();
  const { title, detail } = describeAlarm(alarm);
  const isCritical = alarm.severity === 'critical';

  function openCause(): void {
    if ('switchInterface' in alarm)
      navigation.navigate('InterfaceDetail', { interfaceName: alarm.switchInterface.name });
    else navigation.navigate('Hardware');
  }

  return (
    <ListRow
      icon={isCritical ? CircleX : TriangleAlert}
      iconTone={isCritical ? 'danger' : 'warning'}
      title={title}
      subtitle={detail}
      hasChevron
      onPress={openCause}
    />
  );
}
