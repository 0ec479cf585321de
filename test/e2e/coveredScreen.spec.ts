import { expect } from '@playwright/test';
import { test } from './fixtures';

test('a list mounts no further rows while another screen covers it', async ({ app, page }) => {
  await app.openSwitch('dc1-leaf-01');
  await app.openTab('Interfaces');
  await app.expectText('Eth1/2');

  await app.openTab('Dashboard');
  await app.pressButton('VLANs');
  await expect(app.getControl('button', 'Add VLAN')).toBeVisible();

  await expect(page.getByText('Eth1/48', { exact: true })).toHaveCount(0);
});
