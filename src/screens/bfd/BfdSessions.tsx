import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useBfdSessions } from '../../hooks/useBfdSessions';
import type { BfdState } from '../../lib/config/bfd/status';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import type { Tone } from '../../theme/theme';
import { AreaSection } from '../configure/AreaSection';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { QueryContent } from '../shared/QueryContent';

const STATE_TONES: Record<BfdState, Tone> = {
  up: 'success',
  down: 'danger',
  starting: 'warning',
  adminDown: 'muted',
};

export function BfdSessions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useBfdSessions();
  return (
    <QueryContent query={query} isCompact>
      {(sessions) => (
        <AreaSection
          title={t('routingAreas.bfd.sessions')}
          emptyText={t('routingAreas.bfd.noSessions')}
          footnote={sessions.length === 0 ? t('routingAreas.bfd.noSessionsHint') : undefined}
        >
          {sessions.map(({ neighbourAddress, interfaceName, state }, index) => (
            <ListRow
              key={index}
              title={neighbourAddress ?? t('common.unknown')}
              isTitleMono
              subtitle={
                interfaceName ? abbreviateInterfaceName(interfaceName) : t('routingAreas.bfd.multihop')
              }
              trailing={
                state && <Pill label={t(`routingAreas.bfd.states.${state}`)} tone={STATE_TONES[state]} />
              }
              hasChevron={interfaceName !== null}
              onPress={
                interfaceName ? () => navigation.navigate('InterfaceDetail', { interfaceName }) : undefined
              }
            />
          ))}
        </AreaSection>
      )}
    </QueryContent>
  );
}
