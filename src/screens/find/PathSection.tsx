import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useCopyText } from '../../components/useCopyText';
import { listPathSteps } from '../../lib/hostSearch/describeResult';
import type { HostResult } from '../../lib/hostSearch/HostResult';
import { RESULT_APPEARANCES } from './resultAppearances';

const STEP_APPEARANCES = {
  arp: { icon: ArrowLeftRight, tone: 'accent' },
  uplink: RESULT_APPEARANCES.uplinkTextMatch,
  edge: RESULT_APPEARANCES.edge,
  unconfirmed: RESULT_APPEARANCES.unconfirmed,
  internal: RESULT_APPEARANCES.switchAddress,
} as const;

export function PathSection({ result }: { result: HostResult }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { macAddress } = result.observation;
  if (!macAddress) return null;

  return (
    <Section title={t('find.trace.title')}>
      <RowGroup>
        {listPathSteps(result).map(({ type, title, detail }, index) => (
          <ListRow
            key={index}
            icon={STEP_APPEARANCES[type].icon}
            iconTone={STEP_APPEARANCES[type].tone}
            title={title}
            subtitle={detail}
            isSubtitleMono={type === 'arp'}
            onLongPress={type === 'arp' ? () => copyText(macAddress) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
