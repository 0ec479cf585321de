import { expect } from '@playwright/test';
import { Client } from 'pg';
import { adminCredential } from '../../dev/testCredentials';
import {
  chooseSwitchAction,
  openSyncScreen,
  showLinkCode,
  simulateForeground,
  submitLinkCode,
  test,
} from './syncFixtures';

async function dumpDatabase(databaseUrl: string): Promise<string> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const { rows } = await client.query("SELECT database_to_xml(true, false, '') AS content");
    return rows[0].content;
  } finally {
    await client.end();
  }
}

test('two linked installs exchange edits through the server, without secrets', async ({
  openDevice,
  syncServer,
}) => {
  const phone = await openDevice('Phone');
  const tablet = await openDevice('Tablet');
  const requestTexts: string[] = [];
  for (const { page } of [phone, tablet]) {
    page.on('request', (request) =>
      requestTexts.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
    );
  }

  /** Foregrounds the tablet until the phone's upload has reached it. */
  async function expectOnTablet(text: string): Promise<void> {
    await expect(async () => {
      await simulateForeground(tablet);
      await expect(tablet.page.getByText(text)).toBeVisible({ timeout: 1000 });
    }).toPass({ timeout: 15_000 });
  }

  await test.step('link with a typed code', async () => {
    await openSyncScreen(phone);
    await phone.getControl('switch', 'Cloud sync').click();
    const code = await showLinkCode(phone);
    await openSyncScreen(tablet);
    await tablet.pressButton(/Enter a code/);
    await submitLinkCode(tablet, code.toLowerCase().replaceAll('-', ' '));
    await phone.expectText('Tablet is linked');
    await phone.pressButton('Done');
    for (const app of [phone, tablet]) {
      await app.pressButton('Back');
      await app.openTab('Switches');
    }
  });

  await test.step('an added switch arrives without its login', async () => {
    await phone.pressButton('Add switch');
    await phone.fillField('Name', 'leaf-a');
    await phone.fillField('Host', '192.0.2.11');
    await phone.fillField('Username', adminCredential.username);
    await phone.fillField('Password', adminCredential.password);
    await phone.pressButton('Save');
    await expectOnTablet('leaf-a');
    await tablet.expectText('Needs credentials');
  });

  await test.step('pin the certificate', async () => {
    await phone.pressButton(/leaf-a/);
    await phone.pressButton('Trust and Pin');
    await phone.pressButton('Back');
  });

  await test.step('an offline edit arrives after the next foreground', async () => {
    await phone.page.context().setOffline(true);
    await chooseSwitchAction(phone, 'leaf-a', 'Edit');
    await phone.fillField('Name', 'leaf-b');
    await phone.pressButton('Save');
    await phone.openTab('Settings');
    await phone.expectText('Sync unavailable');
    await phone.page.context().setOffline(false);
    await simulateForeground(phone);
    await expectOnTablet('leaf-b');
  });
  const databaseBeforeDeletion = await dumpDatabase(syncServer.databaseUrl);

  await test.step('a deletion arrives', async () => {
    await chooseSwitchAction(phone, 'leaf-b', 'Delete');
    await phone.expectText('It is also deleted on your linked devices.');
    await phone.pressButton('Delete');
    await expectOnTablet('No switches yet');
  });
  const databaseAfterDeletion = await dumpDatabase(syncServer.databaseUrl);

  await test.step("the database drops the deleted switch's address", () => {
    expect(databaseBeforeDeletion).toContain('192.0.2.11');
    expect(databaseAfterDeletion).not.toContain('192.0.2.11');
  });

  await test.step('no request or database row holds a secret', async () => {
    const { username, password } = adminCredential;
    const fingerprint = await phone.page.evaluate(
      () => trunklineDev.network.getSwitch('dc1-leaf-01').getCertificate().fingerprint,
    );
    expect(requestTexts.join()).toContain('leaf-b');
    for (const secret of [username, password, btoa(`${username}:${password}`), fingerprint, 'credential.']) {
      expect([...requestTexts, databaseBeforeDeletion, databaseAfterDeletion].join()).not.toContain(secret);
    }
  });
});
