import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderComponent';
import { advanceTime, pressControl } from '../../test/userActions';
import { SwitchError } from '../lib/model/switchError';
import { CardList } from './CardList';
import { PortMap } from './charts/PortMap';
import { CodeBlock } from './CodeBlock';
import { DiffView } from './DiffView';
import { ErrorState } from './ErrorState';
import { SwitchRow } from './form/SwitchRow';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

describe('screen readers', () => {
  it('cannot reach the screen behind a sheet with VoiceOver', () => {
    renderComponent(<Sheet isOpen title="Eth1/7" onClose={jest.fn()} />);
    expect(screen.UNSAFE_getByProps({ accessibilityElementsHidden: true })).toBeDefined();
  });

  it('get a native label for a switch', () => {
    renderComponent(<SwitchRow label="App lock" value onChange={jest.fn()} />);
    expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'App lock');
  });

  it('are given a label that says whether a line is added or removed', () => {
    renderComponent(<DiffView lines={[{ kind: 'removed', text: 'shutdown' }]} />);
    expect(screen.getByLabelText('Removed: shutdown')).toBeVisible();
  });
});

describe('CardList', () => {
  const renderItem = jest.fn(({ id }) => <ListRow title={`Row ${id}`} />);

  function CounterList({ itemCount, firstCounter = 0n }) {
    const items = Array.from({ length: itemCount }, (_, id) => ({
      id,
      counter: id === 0 ? firstCounter : 0n,
    }));
    return <CardList items={items} getKey={({ id }) => String(id)} renderItem={renderItem} />;
  }

  it('mounts fewer than 100 of 100,000 rows', async () => {
    renderComponent(<CounterList itemCount={100_000} />);
    await advanceTime(100);
    expect(screen.getAllByText(/^Row/).length).toBeLessThan(100);
  });

  it('renders again only the row whose item changed in value', async () => {
    renderComponent(<CounterList itemCount={5} />);
    await advanceTime(100);
    renderItem.mockClear();
    screen.rerender(<CounterList itemCount={5} firstCounter={7n} />);
    expect(renderItem.mock.calls).toEqual([[{ id: 0, counter: 7n }]]);
  });
});

describe('CodeBlock', () => {
  it('mounts a long text one page at a time', async () => {
    renderComponent(
      <CodeBlock text={Array.from({ length: 5000 }, (_, index) => `vlan ${index + 1}`).join('\n')} />,
    );
    expect(screen.queryByText('vlan 201')).toBeNull();
    await pressControl('button', 'Show more (4800 lines left)');
    expect(screen.getByText('vlan 201')).toBeOnTheScreen();
  });
});

describe('ErrorState', () => {
  it('offers Retry after a timeout', async () => {
    const onRetry = jest.fn();
    renderComponent(<ErrorState error={new SwitchError('timeout', 'timed out')} onRetry={onRetry} />);
    await pressControl('button', 'Retry');
    expect(onRetry).toHaveBeenCalledTimes(1);
  });

  it('offers no Retry for an unsupported resource', () => {
    renderComponent(<ErrorState error={new SwitchError('unsupported', 'HTTP 404')} onRetry={jest.fn()} />);
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('PortMap', () => {
  const ports = [
    { name: 'Ethernet1/1', label: 'Up', tone: 'success' },
    { name: 'Ethernet1/2', label: 'Err-disabled', tone: 'danger' },
  ];

  it('is one touch target when compact', () => {
    renderComponent(<PortMap ports={ports} onPress={jest.fn()} />);
    expect(screen.getByRole('button')).toHaveAccessibleName('Front panel');
  });

  it('reports the pressed port at full size', async () => {
    const onPortPress = jest.fn();
    renderComponent(<PortMap size="full" ports={ports} onPortPress={onPortPress} />);
    await pressControl('button', 'Eth1/2, Err-disabled');
    expect(onPortPress).toHaveBeenCalledWith('Ethernet1/2');
  });

  it('announces a selected port as checked', () => {
    renderComponent(
      <PortMap size="full" ports={ports} selectedPortNames={['Ethernet1/1']} onPortPress={jest.fn()} />,
    );
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Eth1/1, Up');
  });
});
