import { listCaptures, parseCapture, readCapture } from './nxosCaptures';

/** Finds a member's values in the raw text, without the parsers or JSON.parse. */
function findRawValues(capturePath, keyPattern) {
  const pattern = new RegExp(`"(?:${keyPattern})"\\s*:\\s*(?:"((?:[^"\\\\]|\\\\.)+)"|([-\\d.]+))`, 'g');
  return [...readCapture(capturePath).matchAll(pattern)].map(([, text, number]) =>
    normalizeValue((text ?? number).replaceAll('\\"', '')),
  );
}

function normalizeValue(value) {
  const text = String(value).trim();
  return /^-?\d+\.\d+$/.test(text) ? String(Number(text)) : text;
}

/** Follows a dotted path through the model, flattening each array on the way. */
function selectValues(result, modelPath) {
  return modelPath
    .split('.')
    .reduce((values, key) => values.flatMap((value) => value[key] ?? []), [result].flat())
    .map(normalizeValue);
}

/** For each command: a pattern of raw member names, and the model path that must hold the same values in order. */
const COLUMNS = {
  show_cdp_neighbors_detail: {
    intf_id: 'localInterfaceName',
    port_id: 'remoteInterfaceName',
    v4mgmtaddr: 'managementAddress',
    platform_id: 'description',
  },
  show_environment: {
    curtemp: 'temperatureSensors.celsius',
    majthres: 'temperatureSensors.majorThresholdCelsius',
    minthres: 'temperatureSensors.minorThresholdCelsius',
  },
  show_interface: {
    interface: 'name',
    'desc|svi_desc': 'description',
    'eth_mtu|svi_mtu': 'mtu',
    'eth_hw_addr|svi_mac': 'macAddress',
    'eth_inbytes|vdc_lvl_in_bytes|loop_in_bytes|svi_ucast_bytes_in': 'counters.inOctets',
    'eth_outbytes|vdc_lvl_out_bytes|loop_out_bytes|svi_ucast_bytes_out': 'counters.outOctets',
    'eth_outerr|loop_out_errors': 'counters.outErrors',
    eth_crc: 'counters.crcErrors',
    eth_indiscard: 'counters.inDiscards',
  },
  show_interface_switchport: {
    interface: 'interfaceName',
    oper_mode: 'mode',
    access_vlan: 'accessVlanId',
    native_vlan: 'nativeVlanId',
    trunk_vlans: 'allowedVlans',
  },
  show_interface_transceiver_details: {
    serialnum: 'serial',
    rx_pwr: 'lanes.receiveDbm.value',
    tx_pwr_warn_lo: 'lanes.transmitDbm.lowWarning',
  },
  show_inventory: { name: 'modules.name', productid: 'modules.model' },
  show_ip_arp: { 'ip-addr-out': 'ipAddress', mac: 'macAddress', 'intf-out': 'interfaceName' },
  show_ip_arp_detail: { 'ip-addr-out': 'ipAddress', mac: 'macAddress', 'intf-out': 'interfaceName' },
  show_ip_interface: { 'intf-name': 'interfaceName' },
  show_ip_route: { ipprefix: 'prefix' },
  show_ipv6_interface: { 'intf-name': 'interfaceName', addr: 'ipv6Addresses' },
  show_ipv6_neighbor: { 'ipv6-addr': 'ipAddress' },
  show_ipv6_route: { ipprefix: 'prefix' },
  show_lldp_neighbors_detail: { port_id: 'remoteInterfaceName' },
  'show_mac_address-table': { disp_mac_addr: 'macAddress' },
  'show_port-channel_summary': { 'port-channel': 'name', port: 'members.interfaceName' },
  show_processes_cpu: { pid: 'processId', process: 'name', 'onesec|onesec_percent': 'cpuPercent' },
  'show_spanning-tree_detail': {
    tree_id: 'instances.vlanId',
    topology_change_count: 'instances.topologyChangeCount',
    if_index: 'instances.ports.interfaceName',
    role: 'instances.ports.role',
    state: 'instances.ports.state',
    path_cost: 'instances.ports.cost',
  },
  show_version: {
    host_name: 'hostname',
    chassis_id: 'model',
    kickstart_ver_str: 'osVersion',
    proc_board_id: 'serial',
  },
  show_vlan: { 'vlanshowbr-vlanid-utf': 'id', 'vlanshowbr-vlanname': 'name' },
  show_vlan_brief: {
    'vlanshowbr-vlanid-utf': 'id',
    'vlanshowbr-vlanname': 'name',
    'vlanshowbr-vlanstate': 'state',
  },
  show_vrf_detail: { vrf_name: 'name' },
};

describe.each(Object.entries(COLUMNS))('%s', (directoryName, columns) => {
  it.each(listCaptures(directoryName, '.json'))('keeps every row of %s', (capturePath) => {
    const result = parseCapture(capturePath);
    for (const [keyPattern, modelPath] of Object.entries(columns)) {
      expect({ [modelPath]: selectValues(result, modelPath) }).toEqual({
        [modelPath]: findRawValues(capturePath, keyPattern),
      });
    }
  });
});

it.each(listCaptures('show_vrf_interface', '.json'))(
  'maps each interface of %s to its VRF',
  (capturePath) => {
    const vrfNames = findRawValues(capturePath, 'vrf_name');
    const expectedEntries = findRawValues(capturePath, 'if_name').map((name, index) => [
      name,
      vrfNames[index],
    ]);
    expect(Object.entries(parseCapture(capturePath))).toEqual(expectedEntries);
  },
);
