import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useCopyText } from '../../../components/useCopyText';
import { parseInterfaceName } from '../../../lib/model/interfaceName';
import type { NextHop, Route } from '../../../lib/model/layer3';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { InterfaceLabel } from '../InterfaceLabel';
import { hasGateway, isDiscardHop } from './describeRoute';

export function RouteDetails({ route }: { route: Route }) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <KeyValueRow label={t('tables.routes.prefix')} value={route.prefix} isMono />
        <KeyValueRow label={t('tables.routes.distance')} value={route.distance} isMono />
        <KeyValueRow label={t('tables.routes.metric')} value={route.metric} isMono />
      </RowGroup>
      <Section title={t('tables.routes.nextHopCount', { count: route.nextHops.length })}>
        <RowGroup>
          {route.nextHops.map((nextHop, index) => (
            <NextHopRow key={index} route={route} nextHop={nextHop} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

function NextHopRow({ route, nextHop }: { route: Route; nextHop: NextHop }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  const { ipAddress, interfaceName } = nextHop;
  const isLink = interfaceName !== null && parseInterfaceName(interfaceName) !== null;
  const interfaceProps = {
    trailing: interfaceName && <InterfaceLabel interfaceName={interfaceName} />,
    hasChevron: isLink,
    onPress: isLink ? () => navigation.push('InterfaceDetail', { interfaceName }) : undefined,
  };

  if (!hasGateway(route.protocol, ipAddress)) {
    const title = t(isDiscardHop(nextHop) ? 'tables.routes.discarded' : 'tables.routes.attached');
    return <ListRow {...interfaceProps} title={title} />;
  }
  return (
    <ListRow
      {...interfaceProps}
      title={ipAddress}
      isTitleMono
      subtitle={interfaceName ? null : t('tables.routes.recursive')}
      onLongPress={() => void copyText(ipAddress)}
    />
  );
}
