import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';
import { i18n } from '../lib/i18n/i18n';
import { SwitchError } from '../lib/model/switchError';
import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { CardList } from './CardList';
import { PortMap } from './charts/PortMap';
import { CodeBlock } from './CodeBlock';
import { ConfirmSheet } from './ConfirmSheet';
import { DiffView } from './DiffView';
import { ErrorState } from './ErrorState';
import { MultiSelectField } from './form/MultiSelectField';
import { SelectField } from './form/SelectField';
import { SwitchField } from './form/SwitchField';
import { SwitchRow } from './form/SwitchRow';
import { TextField } from './form/TextField';
import { KeyValueRow } from './KeyValueRow';
import { ListRow } from './ListRow';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { SwipeActions } from './SwipeActions';
import { ToastProvider } from './Toast';

function renderComponent(element, { isFocused = true } = {}) {
  function Providers({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ToastProvider>
          <SheetHost isFocused={isFocused}>{children}</SheetHost>
        </ToastProvider>
      </I18nextProvider>
    );
  }
  render(element, { wrapper: Providers });
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('Button', () => {
  it.each(['isDisabled', 'isLoading'])('ignores a press when %s is set', async (propName) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Apply" onPress={onPress} {...{ [propName]: true }} />);
    await pressControl('button', 'Apply');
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

describe('Sheet', () => {
  function ActionSheetExample({ onEdit }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <Screen title="VLANs" footer={<Button label="More" onPress={() => setIsOpen(true)} />}>
        <ActionSheet
          title="VLAN 30"
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          actions={[{ label: 'Edit', onPress: onEdit }]}
        />
      </Screen>
    );
  }

  const onEdit = jest.fn();

  beforeEach(async () => {
    renderComponent(<ActionSheetExample onEdit={onEdit} />);
    await pressControl('button', 'More');
  });

  it('hides the screen behind it from screen readers', () => {
    expect(screen.queryByText('VLANs')).toBeNull();
  });

  it('returns to the screen when the backdrop is pressed', async () => {
    await pressControl('button', 'Close');
    expect(screen.queryByText('VLAN 30', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('VLANs')).toBeOnTheScreen();
  });

  it('works again after it has closed', async () => {
    await pressControl('button', 'Edit');
    await pressControl('button', 'More');
    await pressControl('button', 'Edit');
    expect(onEdit).toHaveBeenCalledTimes(2);
  });
});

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

describe('Sheet on Android', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  let replacedPlatform;

  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacedPlatform.restore());

  it('consumes the back button to close', () => {
    const onClose = jest.fn();
    renderComponent(<Sheet isOpen title="Eth1/7" onClose={onClose} />);
    const [, handleBackPress] = addBackListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('ignores the back button while another screen covers its host', () => {
    renderComponent(<Sheet isOpen title="Eth1/7" onClose={jest.fn()} />, { isFocused: false });
    expect(addBackListener).not.toHaveBeenCalled();
  });
});

describe('ConfirmSheet with a typed confirmation', () => {
  function DeleteSheet({ isOpen }) {
    return (
      <ConfirmSheet
        isOpen={isOpen}
        title="Delete VLAN 30?"
        confirmLabel="Delete"
        confirmationText="VLAN 30"
        onConfirm={jest.fn()}
        onClose={jest.fn()}
      />
    );
  }

  function typeConfirmation(text) {
    fireEvent.changeText(screen.getByLabelText('To confirm, type VLAN 30'), text);
  }

  beforeEach(() => renderComponent(<DeleteSheet isOpen />));

  it('enables the action only when the text matches', () => {
    typeConfirmation('VLAN 3');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    typeConfirmation('VLAN 30');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  });

  it('gives haptic feedback once when the text starts to match', () => {
    typeConfirmation('VLAN 30');
    typeConfirmation('VLAN 30 ');
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('requires the text again after reopening', () => {
    typeConfirmation('VLAN 30');
    screen.rerender(<DeleteSheet isOpen={false} />);
    screen.rerender(<DeleteSheet isOpen />);
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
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

describe('form fields', () => {
  const schema = z.object({
    mtu: z.string().regex(/^\d+$/, 'Enter a number').transform(Number),
    vlanId: z.number().nullable(),
    memberNames: z.array(z.string()),
    isEnabled: z.boolean(),
  });
  const portOptions = Array.from({ length: 48 }, (_, index) => `Ethernet1/${index + 1}`).map((name) => ({
    value: name,
    label: name,
  }));
  const onSubmit = jest.fn();

  function FormExample() {
    const { control, handleSubmit } = useForm({
      resolver: zodResolver(schema),
      defaultValues: { mtu: '1500', vlanId: 10, memberNames: [], isEnabled: false },
    });
    return (
      <>
        <TextField control={control} name="mtu" label="MTU" keyboard="number" />
        <SelectField
          control={control}
          name="vlanId"
          label="VLAN"
          noneValue={null}
          options={[{ value: 10, label: 'USERS' }]}
        />
        <MultiSelectField control={control} name="memberNames" label="Members" options={portOptions} />
        <SwitchField control={control} name="isEnabled" label="Enabled" />
        <Button label="Save" onPress={handleSubmit(onSubmit)} />
      </>
    );
  }

  async function submitForm() {
    await pressControl('button', 'Save');
    return onSubmit.mock.lastCall?.[0];
  }

  beforeEach(() => renderComponent(<FormExample />));

  it('submits typed text as the schema transforms it', async () => {
    fireEvent.changeText(screen.getByLabelText('MTU'), '9216');
    expect(await submitForm()).toMatchObject({ mtu: 9216 });
  });

  it('shows a validation error at the field', async () => {
    fireEvent.changeText(screen.getByLabelText('MTU'), 'jumbo');
    await submitForm();
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });

  it('stores noneValue when None is chosen', async () => {
    await pressControl('button', 'VLAN');
    await pressControl('radio', 'None');
    expect(await submitForm()).toMatchObject({ vlanId: null });
  });

  it('selects an interface found by its short name', async () => {
    await pressControl('button', 'Members');
    fireEvent.changeText(screen.getByRole('searchbox'), 'eth1/47');
    await advanceTime(200);
    await pressControl('checkbox', 'Ethernet1/47');
    await pressControl('button', 'Done');
    expect(await submitForm()).toMatchObject({ memberNames: ['Ethernet1/47'] });
  });

  it('stores the state of a switch', async () => {
    fireEvent(screen.getByRole('switch', { name: 'Enabled' }), 'valueChange', true);
    expect(await submitForm()).toMatchObject({ isEnabled: true });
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
