import { z } from 'zod';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { buildInterfaceConfig, buildPort } from '../../../../test/areas/interfaceBuilders';
import { applyInterfaceEdit } from './applyInterfaceEdit';
import { createInterfaceFormSchema } from './formSchema';
import { copyFormValues, createFormValues, listVisibleFields, MIXED } from './formValues';
import { iosxeInterfacePlanner } from './iosxe';
import { nxosInterfacePlanner } from './nxos';

const config = buildInterfaceConfig([
  buildPort('Ethernet1/1', { description: 'rack 4 | web-01', accessVlanId: 10, mtu: 9216 }),
  buildPort('Ethernet1/2', { description: 'web-02', accessVlanId: 20, adminState: 'shutdown' }),
  buildPort('Ethernet1/3', {
    description: 'esx-01',
    mode: 'trunk',
    allowedVlans: '10,20',
    portType: 'edge trunk',
  }),
  buildPort('Vlan10', { mode: 'routed' }),
]);
const ACCESS_NAMES = ['Ethernet1/1', 'Ethernet1/2'];

function parseForm(interfaceNames, values) {
  return createInterfaceFormSchema(config, interfaceNames).safeParse({
    ...createFormValues(config, interfaceNames),
    ...values,
  });
}

function submitForm(interfaceNames, values) {
  return applyInterfaceEdit(config, interfaceNames, parseForm(interfaceNames, values).data).interfaces;
}

function planOnBothPlatforms(interfaceNames, edit) {
  const desiredConfig = applyInterfaceEdit(config, interfaceNames, edit);
  return [
    ...nxosInterfacePlanner.planChange(config, desiredConfig),
    ...iosxeInterfacePlanner.planChange(config, desiredConfig, { major: 17, minor: 15, patch: 1 }),
  ];
}

describe('several interfaces', () => {
  it('shows differing choices as mixed', () => {
    expect(createFormValues(config, ACCESS_NAMES)).toMatchObject({
      mode: 'access',
      accessVlanId: MIXED,
      adminState: MIXED,
    });
  });

  it('submits only the touched fields', () => {
    expect(parseForm(ACCESS_NAMES, { bpduGuard: 'enable' }).data).toEqual({ bpduGuard: 'enable' });
  });

  it('applies an access VLAN only to the access ports', () => {
    const interfaces = submitForm(['Ethernet1/1', 'Ethernet1/3', 'Vlan10'], { accessVlanId: 30 });
    expect(interfaces).toEqual({
      ...config.interfaces,
      'Ethernet1/1': { ...config.interfaces['Ethernet1/1'], accessVlanId: 30 },
    });
  });

  it('removes differing descriptions on request', () => {
    expect(parseForm(ACCESS_NAMES, { removesDescriptions: true }).data).toEqual({ description: null });
  });

  it('offers no address', () => {
    expect(listVisibleFields(config, ACCESS_NAMES, 'routed')).not.toContain('ipv4Address');
  });

  it('copies everything from another port except its description and state', () => {
    const interfaces = submitForm(
      ACCESS_NAMES,
      copyFormValues(createFormValues(config, ACCESS_NAMES), config, 'Ethernet1/3'),
    );
    const copiedSettings = { mode: 'trunk', allowedVlans: '10,20', portType: 'edge trunk', mtu: null };
    expect(interfaces).toMatchObject({
      'Ethernet1/1': { ...copiedSettings, description: 'rack 4 | web-01' },
      'Ethernet1/2': { ...copiedSettings, adminState: 'shutdown' },
    });
  });
});

describe('validation', () => {
  it('ignores an existing description that could not be typed', () => {
    expect(parseForm(['Ethernet1/1'], { accessVlanId: 30 }).data).toEqual({ accessVlanId: 30 });
  });

  it('ignores a field that the chosen mode hides', () => {
    expect(parseForm(['Ethernet1/1'], { ipv4Address: '10.0' }).data).toEqual({});
  });

  it('ignores the typed list when every VLAN is allowed', () => {
    expect(parseForm(['Ethernet1/3'], { allowedVlans: { action: 'all', vlans: '10-' } }).success).toBe(true);
  });

  it('stores the default MTU as absent', () => {
    expect(parseForm(['Ethernet1/1'], { mtu: ' 1500' }).data).toEqual({ mtu: null });
  });

  it('accepts masks, letter case, repeats and any separator in address lists', () => {
    const values = {
      secondaryAddresses: '10.0.2.1 255.255.255.0; 10.0.1.1/24,',
      ipv6Addresses: '2001:DB8:0::1/64 2001:db8::1/64',
    };
    expect(parseForm(['Vlan10'], values).data).toEqual({
      secondaryAddresses: ['10.0.1.1/24', '10.0.2.1/24'],
      ipv6Addresses: ['2001:db8::1/64'],
    });
  });

  it.each(['10.0.0.0/24', '10.0.0.255/24', '10.0.0.1', '2001:db8::1/64'])(
    'refuses %s as an IPv4 address',
    (ipv4Address) => {
      expect(parseForm(['Vlan10'], { ipv4Address }).error.issues).toMatchObject([{ path: ['ipv4Address'] }]);
    },
  );

  it('keeps typed text as text', () => {
    expectTextStaysText({
      formSchema: createInterfaceFormSchema(config, ['Vlan10']),
      validValues: {
        ...createFormValues(config, ['Vlan10']),
        description: 'Users',
        mtu: '900',
        ipv4Address: '10.0.0.1/2',
        secondaryAddresses: '10.0.1.1/2',
        ipv6Addresses: '2001:db8::1/6',
      },
      textFieldNames: ['description', 'mtu', 'ipv4Address', 'secondaryAddresses', 'ipv6Addresses'],
      planOperations: (edit) => planOnBothPlatforms(['Vlan10'], edit),
    });
  });

  it('keeps a typed VLAN list as text', () => {
    const names = ['Ethernet1/3'];
    const nestVlans = ({ vlans }) => ({
      ...createFormValues(config, names),
      allowedVlans: { action: 'add', vlans },
    });
    expectTextStaysText({
      formSchema: z.preprocess(nestVlans, createInterfaceFormSchema(config, names)),
      validValues: { vlans: '30' },
      textFieldNames: ['vlans'],
      planOperations: (edit) => planOnBothPlatforms(names, edit),
    });
  });
});
