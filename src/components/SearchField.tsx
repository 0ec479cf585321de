import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { debounce } from 'ts-debounce';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const DEBOUNCE_MS = 150;

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  /** The current query. Changing it replaces the typed text. */
  value: string;
  /** Called after a pause in typing, and at once on clear or submit. */
  onChange: (query: string) => void;
  onSubmit?: (query: string) => void;
  isMono?: boolean;
}

export function SearchField({ placeholder, value, onChange, onSubmit, isMono }: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const [query, setQuery] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  const setQueryDebounced = useMemo(
    () => debounce((nextQuery: string) => setQuery(nextQuery), DEBOUNCE_MS),
    [],
  );

  function replaceQuery(nextQuery: string) {
    setText(nextQuery);
    setQuery(nextQuery);
  }

  if (value !== previousValue) {
    setPreviousValue(value);
    // A value that only echoes the last query must not overwrite newer keystrokes.
    if (value !== query) replaceQuery(value);
  }

  useEffect(() => {
    if (text === query) return;
    // ts-debounce rejects the promise of a cancelled call.
    setQueryDebounced(text).catch(() => undefined);
    return () => setQueryDebounced.cancel();
  }, [text, query, setQueryDebounced]);

  const reportQuery = useEffectEvent(() => {
    if (query !== value) onChange(query);
  });
  useEffect(() => reportQuery(), [query]);

  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      variant="filled"
      placeholder={placeholder}
      returnKeyType="search"
      isMono={isMono && text !== ''}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => {
        setQuery(text);
        onSubmit?.(text);
      }}
      leading={<Icon icon={Search} size={18} />}
      trailing={
        text !== '' && (
          <IconButton
            icon={CircleX}
            label={t('components.clearSearch')}
            tone="muted"
            size={18}
            onPress={() => replaceQuery('')}
          />
        )
      }
    />
  );
}
