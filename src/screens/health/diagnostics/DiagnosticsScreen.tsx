import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/CardList';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDiagnosticReads } from '../../../hooks/useDiagnosticReads';
import { useOverview, useSavedStateRead } from '../../../hooks/useOverview';
import { useRefreshSwitch } from '../../../hooks/useRefreshSwitch';
import { useSwitchSession } from '../../../hooks/useSwitchSession';
import type { ConfigAreaId } from '../../../lib/config/ConfigArea';
import { type Finding, listFindings, skipCheck } from '../../../lib/diagnostics/CheckResult';
import { formatReport } from '../../../lib/diagnostics/formatReport';
import { runChecks } from '../../../lib/diagnostics/runChecks';
import { getAreaEntry } from '../../configure/areaGroups';
import { QueryContent } from '../../shared/QueryContent';
import { ShareTextButton } from '../../shared/ShareTextButton';
import { SwitchScreen } from '../../shared/SwitchScreen';
import { PassedChecks, ReadAgeFootnote, SkippedChecks } from './CheckSections';
import { DiagnosticsSummary } from './DiagnosticsSummary';
import { FindingRow } from './FindingRow';

const renderFinding = (finding: Finding) => <FindingRow finding={finding} />;
const getAreaTitle = (areaId: ConfigAreaId) => getAreaEntry(areaId).title;

export function DiagnosticsScreen() {
  const { t } = useTranslation();
  const { profile, connection } = useSwitchSession();
  const { platform } = connection.driver;
  const refreshSwitch = useRefreshSwitch();
  const isLinkUp = useAppSelector((state) => state.connection.isLinkUp);
  const overviewQuery = useOverview();
  const overview = overviewQuery.data;
  const savedState = useSavedStateRead();
  const { data: reads = {}, isFetching, dataUpdatedAt } = useDiagnosticReads();
  const results = overview ? runChecks({ platform, overview, savedState, reads, getAreaTitle }) : [];
  // No read starts without a link, so a pending check would never finish.
  const checks = results.map((check) =>
    check.isPending && !isLinkUp ? { title: check.title, ...skipCheck(t('errors.offline.title')) } : check,
  );

  return (
    <SwitchScreen
      title={t('diagnostics.title')}
      query={overviewQuery}
      isScrollable={false}
      actions={
        overview && (
          <ShareTextButton
            label={t('diagnostics.share')}
            getText={() => formatReport({ switchName: profile.name, platform, overview, checks })}
          />
        )
      }
    >
      <QueryContent query={overviewQuery}>
        {() => (
          <CardList
            items={listFindings(checks)}
            getKey={(_finding, index) => String(index)}
            renderItem={renderFinding}
            header={<DiagnosticsSummary checks={checks} />}
            footer={
              <>
                <SkippedChecks
                  checks={checks}
                  action={{
                    label: t('diagnostics.runAgain'),
                    isDisabled: isFetching || !isLinkUp,
                    onPress: refreshSwitch,
                  }}
                />
                <PassedChecks checks={checks} />
                {dataUpdatedAt > 0 && !isFetching && <ReadAgeFootnote readAt={dataUpdatedAt} />}
              </>
            }
            onRefresh={refreshSwitch}
          />
        )}
      </QueryContent>
    </SwitchScreen>
  );
}
