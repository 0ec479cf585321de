import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import type { Route } from '../../../lib/model/layer3';
import type { TableRowProps } from '../TableScreen';
import { describeNextHop, formatProtocol } from './describeRoute';

const MAX_LISTED_NEXT_HOPS = 2;

export function RouteRow({
  row: route,
  isBestMatch,
  onPress,
}: TableRowProps<Route> & { isBestMatch: boolean }) {
  const { t } = useTranslation();
  const { prefix, protocol, nextHops } = route;
  const isListed = nextHops.length > 0 && nextHops.length <= MAX_LISTED_NEXT_HOPS;
  return (
    <ListRow
      title={prefix}
      isTitleMono
      subtitle={
        isListed
          ? nextHops.map((nextHop) => describeNextHop(route, nextHop)).join('\n')
          : t('tables.routes.nextHopCount', { count: nextHops.length })
      }
      trailing={
        isBestMatch ? (
          <Pill label={t('tables.routes.bestMatch')} tone="success" icon={Check} />
        ) : (
          protocol && <Pill label={formatProtocol(protocol)} />
        )
      }
      onPress={onPress}
    />
  );
}
