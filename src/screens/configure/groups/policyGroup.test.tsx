import { applyPreview, openArea } from '../../../../test/areas/formActions';
import { renderSwitch } from '../../../../test/renderApp';
import { chooseOption, fillField, pressButton, pressControl } from '../../../../test/userActions';
import { findAcl } from '../../../lib/config/acl/aclObjects';
import { aclArea } from '../../../lib/config/acl/area';
import { readAreaConfig } from '../../../lib/config/areaAccess';
import { qosArea } from '../../../lib/config/qos/area';
import { createSwitchConnection } from '../../../lib/connection/createSwitchConnection';

async function renderArea(switchName, areaTitle) {
  const testSwitch = await renderSwitch(switchName);
  await openArea(areaTitle);
  return testSwitch;
}

async function applyAndReadConfig({ runtime, profile }, area, previewLabel = 'Preview change') {
  await pressButton(previewLabel);
  await applyPreview();
  return readAreaConfig(area, (await createSwitchConnection(runtime, profile)).driver);
}

it('inserts and moves NX-OS ACL entries in one change', async () => {
  const testSwitch = await renderArea('dc1-leaf-01', 'Access lists');
  await pressButton(/^OFFICE-IN/);
  await pressButton('Edit access list');
  await pressButton('Add entry');
  await chooseOption('Deny');
  await fillField('Destination port', 'telnet');
  await pressButton('Add');
  await pressButton('Actions for entry 30');
  await pressButton('Move up');

  const config = await applyAndReadConfig(testSwitch, aclArea, 'Preview 2 changes');

  expect(config.entries).toMatchObject({
    'OFFICE-IN 15': 'permit icmp any any echo',
    'OFFICE-IN 45': 'deny tcp any any eq 23',
  });
});

it('creates a standard IOS-XE ACL', async () => {
  const testSwitch = await renderArea('hq-floor2', 'Access lists');
  await pressButton('Add access list');
  await fillField('Name', 'ADMINS');
  await chooseOption('Standard');
  await pressButton('Add entry');
  await fillField('Source', '192.0.2.0 0.0.0.15');
  await pressButton('Add');

  const config = await applyAndReadConfig(testSwitch, aclArea, /^Preview/);

  expect(findAcl(config, 'ADMINS')).toMatchObject({
    kind: 'standard',
    entries: [{ sequence: 10, text: 'permit 192.0.2.0/28' }],
  });
});

it('creates an NX-OS class-map', async () => {
  const testSwitch = await renderArea('dc1-leaf-01', 'QoS');
  await pressButton('Add class-map');
  await fillField('Name', 'VOICE');
  await pressButton(/^CoS/);
  await pressControl('checkbox', '5');
  await pressButton('Done');

  const { classMaps } = await applyAndReadConfig(testSwitch, qosArea);

  expect(classMaps.VOICE.cosValues).toEqual([5]);
});

it('creates an IOS-XE policy-map with a policer', async () => {
  const testSwitch = await renderArea('hq-floor2', 'QoS');
  await pressButton('Add policy-map');
  await fillField('Name', 'GUESTS');
  await pressButton('Add class');
  await chooseOption(/^class-default/);
  await fillField('Rate limit', '20 Mbps');

  const { policyMaps } = await applyAndReadConfig(testSwitch, qosArea);

  expect(policyMaps.GUESTS.classes).toMatchObject([
    { className: 'class-default', policeBitsPerSecond: 20e6 },
  ]);
});
