import { parseCapture, readExpectedResult } from './nxosCaptures';

function removeSeparators(macAddress) {
  return macAddress.toLowerCase().replace(/[.:]/g, '');
}

function mapEntries(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

function indexRows(rows, key, mapRow) {
  return Object.fromEntries(rows.map((row) => [row[key], mapRow(row)]));
}

describe('agreement with NAPALM', () => {
  it('on the platform', () => {
    const { hostname, model, os_version, serial_number, uptime } = readExpectedResult(
      'show_version/napalm-nxosv.json',
    );
    expect(parseCapture('show_version/napalm-nxosv.json')).toMatchObject({
      hostname,
      model,
      osVersion: os_version,
      serial: serial_number,
      uptimeSeconds: uptime,
    });
  });

  it('on the chassis serial', () => {
    const capturePath = 'show_inventory/napalm-nxosv.json';
    expect(parseCapture(capturePath).modules[0].serial).toBe(readExpectedResult(capturePath).serial_number);
  });

  it.each(['show_interface/napalm-nxosv.json', 'show_interface/napalm-svi.json'])('on %s', (capturePath) => {
    expect(
      indexRows(parseCapture(capturePath), 'name', (port) => [
        port.status === 'up',
        port.status !== 'disabled',
        port.description ?? '',
        port.mtu,
        removeSeparators(port.macAddress),
      ]),
    ).toEqual(
      mapEntries(readExpectedResult(capturePath), (port) => [
        port.is_up,
        port.is_enabled,
        port.description,
        port.mtu,
        removeSeparators(port.mac_address),
      ]),
    );
  });

  it('on the VLANs and their ports', () => {
    const capturePath = 'show_vlan_brief/napalm-vlan_without_ports.json';
    expect(
      indexRows(parseCapture(capturePath), 'id', (vlan) => [
        vlan.name,
        vlan.interfaceNames.join().toLowerCase(),
      ]),
    ).toEqual(
      mapEntries(readExpectedResult(capturePath), (vlan) => [
        vlan.name,
        vlan.interfaces.join().toLowerCase(),
      ]),
    );
  });

  it.each(['show_ip_arp/napalm-alt.json', 'show_ip_arp/napalm-minimal.json'])('on %s', (capturePath) => {
    expect(
      parseCapture(capturePath).map((entry) => [
        entry.ipAddress,
        removeSeparators(entry.macAddress),
        entry.interfaceName,
        entry.ageSeconds ?? -1,
      ]),
    ).toEqual(
      readExpectedResult(capturePath).map((entry) => [
        entry.ip,
        removeSeparators(entry.mac),
        entry.interface,
        entry.age,
      ]),
    );
  });

  it('on the MAC table', () => {
    const capturePath = 'show_mac_address-table/napalm-normal.json';
    expect(
      parseCapture(capturePath).map((entry) => [
        removeSeparators(entry.macAddress),
        entry.vlanId ?? 0,
        entry.interfaceName,
        entry.type === 'static',
      ]),
    ).toEqual(
      readExpectedResult(capturePath).map((entry) => [
        removeSeparators(entry.mac),
        entry.vlan,
        entry.interface,
        entry.static,
      ]),
    );
  });

  it.each([
    ['show_ip_interface/napalm-normal.json', 'ipv4'],
    ['show_ip_interface/napalm-ipv6_n9k.json', 'ipv4'],
    ['show_ipv6_interface/napalm-normal.json', 'ipv6'],
    ['show_ipv6_interface/napalm-ipv6_n9k.json', 'ipv6'],
  ])('on %s', (capturePath, family) => {
    const addresses = parseCapture(capturePath).flatMap((row) =>
      row[`${family}Addresses`].map(
        (address) => `${row.interfaceName} ${address.includes('/') ? address : `${address}/128`}`,
      ),
    );
    const expectedAddresses = Object.entries(readExpectedResult(capturePath)).flatMap(([name, families]) =>
      Object.entries(families[family] ?? {}).map(
        ([address, { prefix_length }]) => `${name} ${address}/${prefix_length}`,
      ),
    );
    expect(addresses.sort()).toEqual(expectedAddresses.sort());
  });

  it('on VRF membership', () => {
    const capturePath = 'show_vrf_interface/napalm-normal.json';
    const expectedEntries = Object.values(readExpectedResult(capturePath)).flatMap((vrf) =>
      Object.keys(vrf.interfaces.interface).map((name) => [name, vrf.name]),
    );
    expect(parseCapture(capturePath)).toEqual(Object.fromEntries(expectedEntries));
  });

  // Statuses come from the capture: NAPALM reads the older release's lower-case `ok` as a fault.
  it.each(['show_environment/napalm-normal.json', 'show_environment/napalm-pre_7.0.json'])(
    'on %s',
    (capturePath) => {
      const { power, temperature } = readExpectedResult(capturePath);
      expect(parseCapture(capturePath)).toMatchObject({
        fans: Array(6).fill({ status: 'ok' }),
        powerSupplies: Object.values(power).map((supply) => ({ status: 'ok', capacityWatts: supply.output })),
        temperatureSensors: Object.values(temperature).map((sensor) => ({
          status: 'ok',
          celsius: sensor.temperature,
        })),
      });
    },
  );
});

describe('agreement with Genie', () => {
  it('on the flash listing', () => {
    const expected = readExpectedResult('dir_bootflash/genie-text.txt');
    expect(parseCapture('dir_bootflash/genie-text.txt')).toEqual({
      fileSystem: expected.dir,
      freeBytes: Number(expected.disk_free_space),
      totalBytes: Number(expected.disk_total_space),
      files: Object.entries(expected.files).map(([name, { size, date, time }]) => ({
        name: name.replace('/', ''),
        isDirectory: name.endsWith('/'),
        sizeBytes: Number(size),
        modifiedAt: Date.parse(`${date} ${time} UTC`),
      })),
    });
  });

  it('on a kickstart pair', () => {
    const expected = readExpectedResult('show_boot/genie-text.txt').current_boot_variable.sup_number['sup-1'];
    expect(parseCapture('show_boot/genie-text.txt').configured).toEqual({
      systemImage: expected.system_variable,
      kickstartImage: expected.kickstart_variable,
    });
  });
});

it.each(['dir_bootflash/ntc-text_01.txt', 'dir_bootflash/ntc-text_02.txt'])(
  'agrees with ntc-templates on %s',
  (capturePath) => {
    expect(
      parseCapture(capturePath).files.map((file) => [
        file.name + (file.isDirectory ? '/' : ''),
        file.sizeBytes,
      ]),
    ).toEqual(
      readExpectedResult(capturePath).parsed_sample.map((file) => [file.item_name, Number(file.size)]),
    );
  },
);
