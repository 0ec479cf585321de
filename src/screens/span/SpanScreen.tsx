import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useSpanSessionStates } from '../../hooks/useSpanSessionStates';
import { spanArea } from '../../lib/config/span/area';
import { listSessionProblems } from '../../lib/config/span/status';
import { describeVlanList } from '../../lib/model/vlanList';
import { AreaProblems } from '../configure/AreaProblems';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { SessionRow } from './SessionRow';

export function SpanScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const sessionStates = useSpanSessionStates().data ?? [];

  return (
    <AreaScreen
      area={spanArea}
      title={t('layer2Areas.span.title')}
      status={<AreaProblems problems={listSessionProblems(sessionStates)} />}
    >
      {({ sessions, settings: { remoteVlanIds }, context }) => (
        <>
          <AreaSection
            title={t('layer2Areas.span.sessions')}
            emptyText={t('layer2Areas.span.noSessions')}
            footnote={t('layer2Areas.span.purpose')}
            addAction={{
              label: t('layer2Areas.span.addSession'),
              onPress: () => openEditor('SpanSessionForm', {}),
            }}
          >
            {Object.entries(sessions).map(([key, session]) => (
              <SessionRow
                key={key}
                sessionId={Number(key)}
                session={session}
                state={sessionStates.find(({ sessionId }) => sessionId === Number(key))?.state}
              />
            ))}
          </AreaSection>
          {context.sessionTypes.includes('rspanSource') && (
            <Section
              title={t('layer2Areas.span.remoteVlans')}
              footnote={t('layer2Areas.span.remoteVlansHint')}
            >
              <RowGroup>
                <ListRow
                  title={
                    remoteVlanIds.length > 0
                      ? t('vlans.objectName', { vlanId: describeVlanList(remoteVlanIds) })
                      : t('layer2Areas.span.noRemoteVlans')
                  }
                  hasChevron
                  onPress={() => openEditor('RspanVlansForm')}
                />
              </RowGroup>
            </Section>
          )}
          <UnmodelledConfig
            lines={Object.entries(context.unmodelledLines).flatMap(([key, lines]) =>
              key in sessions ? [] : lines,
            )}
          />
        </>
      )}
    </AreaScreen>
  );
}
