import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export type StepStatus = 'pending' | 'running' | 'done' | 'warning' | 'failed' | 'skipped';

export interface Step {
  title: string;
  status: StepStatus;
  detail?: string | null;
  isDetailMono?: boolean;
}

const STATUS_ICONS = {
  pending: { icon: CircleDashed, tone: 'muted' },
  done: { icon: Check, tone: 'success' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  failed: { icon: CircleX, tone: 'danger' },
  skipped: { icon: Minus, tone: 'muted' },
} as const;

export function StepList({ steps }: { steps: readonly Step[] }) {
  return (
    <RowGroup>
      {steps.map(({ title, status, detail, isDetailMono }, index) => (
        <ListRow
          key={index}
          title={title}
          titleTone={status === 'pending' || status === 'skipped' ? 'muted' : 'default'}
          subtitle={detail}
          isSubtitleMono={isDetailMono}
          leading={<StepIcon status={status} />}
        />
      ))}
    </RowGroup>
  );
}

function StepIcon({ status }: { status: StepStatus }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t(`components.steps.${status}`)}>
      {status === 'running' ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon {...STATUS_ICONS[status]} />
      )}
    </View>
  );
}
