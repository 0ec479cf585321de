import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsEntitled } from '../../hooks/useEntitlement';
import { sortNaturally } from '../../lib/model/naturalSort';
import { useAppNavigation, useOpenEditor } from '../navigation/useAppNavigation';

/**
 * A screen's mode for choosing several ports to edit. `selectedNames` is undefined outside that mode.
 * The selection outlasts the form, so that going back to add a port loses nothing.
 */
export function usePortSelection(title: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const isEntitled = useIsEntitled();
  const isFocused = useIsFocused();
  const [selectedNames, setSelectedNames] = useState<string[]>();
  const endSelection = () => setSelectedNames(undefined);
  const startSelection = () => (isEntitled ? setSelectedNames([]) : navigation.navigate('Paywall'));

  // Android back and the back swipe leave the mode before they leave the screen.
  usePreventRemove(selectedNames !== undefined && isFocused, endSelection);

  const togglePort = useCallback((portName: string) => {
    void selectionAsync();
    setSelectedNames((names = []) =>
      names.includes(portName) ? names.filter((name) => name !== portName) : [...names, portName],
    );
  }, []);

  function getScreenProps() {
    if (!selectedNames)
      return { title, actions: <Button variant="plain" label={t('common.edit')} onPress={startSelection} /> };
    const count = selectedNames.length;
    return {
      title: count === 0 ? t('interfaces.selection.title') : t('interfaces.selection.count', { count }),
      onClose: endSelection,
      footer: (
        <Button
          label={t('interfaces.selection.edit', { count })}
          isDisabled={count === 0}
          onPress={() => openEditor('InterfaceForm', { interfaceNames: sortNaturally(selectedNames) })}
        />
      ),
    };
  }

  return {
    selectedNames,
    togglePort,
    onPortLongPress: isEntitled ? togglePort : undefined,
    screenProps: getScreenProps(),
  };
}
