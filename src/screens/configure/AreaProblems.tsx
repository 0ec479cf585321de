import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Callout } from '../../components/Callout';
import type { AreaProblem } from '../../lib/config/ConfigArea';

export function AreaProblems({ problems }: { problems: AreaProblem[] }) {
  return problems.map(({ severity, title, evidence }) => (
    <Callout
      key={title}
      tone={severity === 'critical' ? 'danger' : 'warning'}
      icon={TriangleAlert}
      title={title}
      detail={evidence}
    />
  ));
}
