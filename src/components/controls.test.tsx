import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { renderComponent } from '../../test/renderComponent';
import { advanceTime, pressControl } from '../../test/userActions';
import { Button } from './Button';
import { KeyValueRow } from './KeyValueRow';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { SwipeActions } from './SwipeActions';

describe('Button', () => {
  it.each(['isDisabled', 'isLoading'])('ignores a press when %s is set', async (propName) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Apply" onPress={onPress} {...{ [propName]: true }} />);
    fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('KeyValueRow', () => {
  beforeEach(async () => {
    renderComponent(<KeyValueRow label="Address" value="192.0.2.11" />);
    fireEvent(screen.getByText('Address'), 'longPress');
    await advanceTime(0);
  });

  it('copies its value on a long press', async () => {
    expect(await getStringAsync()).toBe('192.0.2.11');
  });

  it('confirms the copy with a toast that expires', async () => {
    expect(screen.getByText('Copied')).toBeOnTheScreen();
    await advanceTime(3000);
    expect(screen.queryByText('Copied')).toBeNull();
  });
});

describe('SearchField', () => {
  const onChange = jest.fn();

  function SearchExample() {
    const [query, setQuery] = useState('');
    onChange.mockImplementation(setQuery);
    return (
      <>
        <SearchField placeholder="Search" value={query} onChange={onChange} />
        <Button label="Recent" onPress={() => setQuery('printer')} />
      </>
    );
  }

  async function typeQuery(text, pauseMs) {
    fireEvent.changeText(screen.getByRole('searchbox'), text);
    await advanceTime(pauseMs);
  }

  beforeEach(() => renderComponent(<SearchExample />));

  it('reports one query for a burst of keystrokes', async () => {
    await typeQuery('e', 100);
    await typeQuery('et', 100);
    await typeQuery('eth', 200);
    expect(onChange.mock.calls).toEqual([['eth']]);
  });

  it('discards a pending query when cleared', async () => {
    await typeQuery('eth', 200);
    await typeQuery('eth1', 0);
    await pressControl('button', 'Clear search');
    await advanceTime(200);
    expect(onChange.mock.calls).toEqual([['eth'], ['']]);
  });

  it('shows a query set by its owner', async () => {
    await pressControl('button', 'Recent');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('printer');
  });
});

describe('SwipeActions', () => {
  it('offers its actions to screen readers on the row', () => {
    const onDelete = jest.fn();
    renderComponent(
      <SwipeActions actions={[{ label: 'Delete', onPress: onDelete }]}>
        <ListRow title="leaf-01" onPress={jest.fn()} />
      </SwipeActions>,
    );
    fireEvent(screen.getByRole('button', { name: 'leaf-01' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Delete' },
    });
    expect(onDelete).toHaveBeenCalledTimes(1);
  });
});
