import { screen } from '@testing-library/react-native';
import { renderSwitch } from '../../../test/renderApp';
import { openTab, pressButton, pressControl } from '../../../test/userActions';

describe('Edit, for a subscriber', () => {
  it.each([
    ['VLANs', 'heading', 'Edit VLANs'],
    ['MAC', 'button', 'Add interface'],
    ['ARP', 'button', 'Add interface'],
    ['Routes', 'heading', 'Static routes'],
    ['STP', 'button', 'Set a priority'],
    ['Neighbours', 'button', 'Add interface'],
    ['Logs', 'heading', 'Logging'],
    ['Hardware', 'heading', 'Boot & Images'],
    ['Port-channels', 'button', 'Add port-channel'],
    ['IP interfaces', 'button', 'Add interface'],
    ['VRFs', 'button', 'Add interface'],
  ])('opens the workflow of %s, which has the %s "%s"', async (viewName, role, name) => {
    await renderSwitch('dc1-leaf-01');
    await pressButton(viewName);
    await pressButton('Edit');
    expect(await screen.findAllByRole(role, { name })).not.toEqual([]);
  });

  it('opens the form of the ports that are selected in Interfaces', async () => {
    await renderSwitch('dc1-leaf-01');
    await openTab('Interfaces');
    await pressButton('Edit');
    for (const name of ['Eth1/3', 'Eth1/4']) await pressControl('checkbox', name);
    await pressButton('Edit 2 ports');
    await screen.findByText('Preview change');
    expect(screen.getByText('2 interfaces')).toBeOnTheScreen();
  });

  it('opens the filled form of a port from its detail', async () => {
    await renderSwitch('dc1-leaf-01');
    await pressButton(/is err-disabled/);
    await pressButton('Edit');
    expect(await screen.findByDisplayValue('lab-bench')).toBeOnTheScreen();
  });
});
