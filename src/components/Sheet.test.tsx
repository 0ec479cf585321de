import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { renderComponent } from '../../test/renderComponent';
import { pressControl } from '../../test/userActions';
import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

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
