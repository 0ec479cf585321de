import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { CheckpointEntry } from '../../lib/changes/checkpoints/listCheckpointEntries';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatDateTime } from '../../lib/format/time';

const ORIGIN_TONES = { auto: 'accent', manual: 'success', foreign: 'muted', system: 'muted' } as const;

export function CheckpointRow({ checkpoint, onPress }: { checkpoint: CheckpointEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const { name, labelText, origin, createdAt, createdBy } = checkpoint;
  const details = joinDetails(
    createdAt !== null && formatDateTime(createdAt),
    createdBy && t('checkpoints.createdBy', { username: createdBy }),
  );
  return (
    <ListRow
      title={labelText || name}
      isTitleMono={!labelText}
      subtitle={labelText && name}
      isSubtitleMono
      trailing={<Pill tone={ORIGIN_TONES[origin]} label={t(`checkpoints.origins.${origin}`)} />}
      onPress={onPress}
    >
      {details ? (
        <Text variant="footnote" tone="muted">
          {details}
        </Text>
      ) : null}
    </ListRow>
  );
}
