import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/form/Field';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFleetOperation } from '../../hooks/useFleetOperation';
import { useRuntime } from '../../hooks/useRuntime';
import { formatSearchText } from '../../lib/hostSearch/describeSearch';
import { parseHostQuery } from '../../lib/hostSearch/parseHostQuery';
import { type HostSearch, listHostResults, searchHost } from '../../lib/hostSearch/searchHost';
import { selectProfiles } from '../../lib/store/profilesSlice';
import type { HomeTabParams } from '../navigation/routeParams';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ShareTextButton } from '../shared/ShareTextButton';
import { FindIntro } from './FindIntro';
import { SearchResults } from './SearchResults';

/** Searches only on submit, never while typing, because a search contacts every switch. */
export function FindScreen({ route: { params } }: BottomTabScreenProps<HomeTabParams, 'Find'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const profiles = useAppSelector(selectProfiles);
  const {
    state: search,
    isRunning,
    startOperation,
    cancelOperation,
    resetOperation,
  } = useFleetOperation<HostSearch>();
  const results = useMemo(() => (search ? listHostResults(search) : []), [search]);
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState('');
  const [handledParams, setHandledParams] = useState<typeof params>();

  function startSearch(queryText: string): void {
    const query = parseHostQuery(queryText);
    if ('error' in query || profiles.length === 0) return resetOperation();
    Keyboard.dismiss();
    void startOperation((options) => searchHost(runtime, profiles, query, options));
  }

  function showQuery(queryText: string): void {
    setText(queryText);
    setSubmittedText(queryText);
  }

  function submitQuery(queryText: string): void {
    showQuery(queryText);
    startSearch(queryText);
  }

  // Another screen can open this tab with a query.
  if (params !== handledParams) {
    setHandledParams(params);
    if (params?.query) showQuery(params.query);
  }
  const startLinkedSearch = useEffectEvent(startSearch);
  useEffect(() => {
    if (params?.query) startLinkedSearch(params.query);
  }, [params]);

  if (profiles.length === 0) {
    return (
      <Screen title={t('find.title')} hasLargeTitle isInsideTabBar>
        <EmptyState
          icon={Radar}
          tone="accent"
          title={t('find.noSwitches.title')}
          detail={t('find.noSwitches.detail')}
          action={{
            label: t('switches.add'),
            icon: Plus,
            onPress: () => navigation.navigate('ProfileEditor', {}),
          }}
        />
      </Screen>
    );
  }

  const isSubmitted = text === submittedText;
  return (
    <Screen
      title={t('find.title')}
      hasLargeTitle
      isInsideTabBar
      isScrollable={!search}
      actions={
        search &&
        results.length > 1 && (
          <ShareTextButton label={t('find.shareAll')} getText={() => formatSearchText(search, results)} />
        )
      }
      toolbar={
        <>
          <SearchField
            isMono
            placeholder={t('find.placeholder')}
            value={text}
            onChange={(nextText) => (nextText === '' ? submitQuery('') : setText(nextText))}
            onSubmit={submitQuery}
          />
          {isSubmitted && text !== '' && <QueryErrorNote text={text} />}
        </>
      }
      footer={
        !isSubmitted && (
          <Button label={t('find.submit', { count: profiles.length })} onPress={() => submitQuery(text)} />
        )
      }
    >
      {search ? (
        <SearchResults
          key={search.query.value}
          search={search}
          results={results}
          isRunning={isRunning}
          onCancel={cancelOperation}
          onRepeat={() => submitQuery(submittedText)}
        />
      ) : (
        <FindIntro />
      )}
    </Screen>
  );
}

function QueryErrorNote({ text }: { text: string }) {
  const { t } = useTranslation();
  const query = parseHostQuery(text);
  if (!('error' in query)) return null;
  return <Field errorMessage={t(`find.queryErrors.${query.error}`)} />;
}
