import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { describeAlarm } from '../../../lib/format/describeAlarm';
import type { Alarm } from '../../../lib/model/alarms';
import { CHECK_APPEARANCES } from '../checkAppearances';
import { IconBadge } from '../IconBadge';

export function AlarmSection({ alarms }: { alarms: readonly Alarm[] }) {
  const { t } = useTranslation();
  if (alarms.length === 0) return null;
  return (
    <Section title={t('hardware.alarms')}>
      <RowGroup>
        {alarms.map((alarm, index) => {
          const { title, detail } = describeAlarm(alarm);
          const label = t(`diagnostics.severities.${alarm.severity}`);
          const badge = <IconBadge {...CHECK_APPEARANCES[alarm.severity]} label={label} />;
          return <ListRow key={index} leading={badge} title={title} subtitle={detail} />;
        })}
      </RowGroup>
    </Section>
  );
}
