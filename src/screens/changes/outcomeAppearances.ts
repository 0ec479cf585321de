import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Outcome } from '../../lib/changes/history/classifyOutcome';

const SUCCESS = { icon: CircleCheck, tone: 'success' } as const;
const FAILURE = { icon: CircleX, tone: 'danger' } as const;
const DANGER = { icon: OctagonAlert, tone: 'danger' } as const;
const UNKNOWN = { icon: CircleQuestionMark, tone: 'warning' } as const;

export const OUTCOME_APPEARANCES = {
  running: { icon: CircleEllipsis, tone: 'accent' },
  verified: SUCCESS,
  accepted: SUCCESS,
  loginRefused: DANGER,
  notSent: FAILURE,
  unchanged: FAILURE,
  incomplete: DANGER,
  unknown: UNKNOWN,
  unknowable: UNKNOWN,
  rolledBack: { icon: Undo2, tone: 'muted' },
} as const satisfies Record<Outcome, object>;
