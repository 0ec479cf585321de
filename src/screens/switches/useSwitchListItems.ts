import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppStore';
import { groupProfilesBySite } from '../../lib/fleet/groupProfilesBySite';
import { selectProfilesNeedingAttention } from '../../lib/fleet/switchStatus';
import { PLATFORM_NAMES } from '../../lib/model/platform';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';
import { createRowSearch } from '../../lib/search/createRowSearch';

function getSearchFields(profile: SwitchProfile) {
  const { name, site, platform } = profile;
  return [name, formatEndpoint(profile), site, platform === 'unknown' ? null : PLATFORM_NAMES[platform]];
}

/** Filters, searches and groups the saved switches. */
export function useSwitchListItems(profiles: readonly SwitchProfile[]) {
  const attentionProfiles = useAppSelector(selectProfilesNeedingAttention, shallowEqual);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<'all' | 'attention'>('all');
  if (filter === 'attention' && attentionProfiles.length === 0) setFilter('all');

  const filteredProfiles = filter === 'attention' ? attentionProfiles : profiles;
  const searchProfiles = useMemo(
    () => createRowSearch(filteredProfiles, getSearchFields),
    [filteredProfiles],
  );
  const items = useMemo(() => groupProfilesBySite(searchProfiles(searchText)), [searchProfiles, searchText]);

  return { items, attentionCount: attentionProfiles.length, searchText, setSearchText, filter, setFilter };
}
