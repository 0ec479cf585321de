import type { SwitchRequest } from '../../src/lib/transport/SwitchTransport';

export function createTable(name: string, rows: unknown): object {
  return { [`TABLE_${name}`]: { [`ROW_${name}`]: rows } };
}

const MAC_ADDRESS = '0000.5e00.5301';
const ADJACENCY = { mac: MAC_ADDRESS, 'intf-out': 'Vlan10', 'time-stamp': 'PT1M5S' };
const ROUTE_PATHS = [
  {
    clientname: 'ospfv3-1',
    pref: '110',
    metric: 41,
    ubest: 'true',
    ipv6nexthop: 'fe80::1/128',
    ifname: 'Eth1/1',
  },
  { clientname: 'static', pref: '250', metric: 0, ubest: 'false', ipv6nexthop: '2001:db8::2' },
];

/** One small output of each command that the NX-OS driver reads. */
export const SAMPLE_BODIES: Record<string, unknown> = {
  'show version': {
    nxos_ver_str: '10.3(5)',
    chassis_id: 'Nexus9000 C9504',
    proc_board_id: 'SUPERVISOR1',
    kern_uptm_days: 1,
    kern_uptm_hrs: '0',
    kern_uptm_mins: 0,
    kern_uptm_secs: 5,
  },
  'show inventory': createTable('inv', { name: '"Chassis"', productid: 'N9K-C9504', serialnum: 'CHASSIS1' }),
  'show system resources': { cpu_state_idle: '90.5', memory_usage_total: 8, memory_usage_used: '2' },
  'show processes cpu': createTable('process_cpu', [{ pid: 1, process: 'init', onesec: '0.50' }]),
  'show environment': {
    fandetails: createTable('faninfo', { fanname: 'Fan1(sys_fan1)', fanstatus: 'Failure' }),
    powersup: createTable('psinfo_n3k', [
      { ps_status_3k: 'Shutdown', watts: ' 396.00' },
      { ps_status: 'fail/shutdown' },
    ]),
    ...createTable('tempinfo', {
      tempmod: 1,
      sensor: 'CPU',
      curtemp: '81',
      minthres: '80 ',
      alarmstatus: 'MinorAlarm',
    }),
  },
  'show interface': createTable('interface', [
    {
      interface: 'Ethernet1/1',
      state: 'up',
      eth_speed: '2.5 Gb/s',
      eth_inbytes: 5,
      eth_link_flapped: '5d08h',
    },
    { interface: 'Vlan10', svi_line_proto: 'down', svi_rsn_desc: 'VLAN/BD is down', svi_ucast_bytes_in: '7' },
  ]),
  'show interface switchport': createTable('interface', {
    interface: 'Eth1/1',
    oper_mode: 'trunk',
    trunk_vlans: ['10,20,', '30-40'],
  }),
  'show interface transceiver details': createTable('interface_trans', {
    interface_sfp: 'Ethernet1/1',
    ...createTable('calib', {
      sfp: 'present',
      ...createTable(
        'calibration',
        createTable('detail', createTable('lane', { rx_pwr: '-3.20 dBm', rx_pwr_warn_lo: -9.9 })),
      ),
    }),
  }),
  'show ip interface vrf all': createTable('intf', {
    'intf-name': 'Vlan10',
    prefix: '192.0.2.1',
    masklen: 24,
  }),
  'show ipv6 interface vrf all': {
    ...createTable('vrf', { 'vrf-name-out': 'LAB' }),
    ...createTable('intf', {
      'intf-name': 'Vlan10',
      prefix: '2001:db8::/64',
      addr: ['2001:db8::1', '2001:db8:1::1/48'],
    }),
  },
  'show port-channel summary': createTable('channel', {
    group: 1,
    status: 'D',
    ...createTable('member', { port: 'Eth1/1', 'port-status': 's' }),
  }),
  'show vlan brief': createTable('vlanbriefxbrief', {
    'vlanshowbr-vlanid': 167772160,
    'vlanshowbr-vlanid-utf': '10',
    'vlanshowplist-ifidx': ['Po1,Ethernet1/1-2', 'Ethernet101/1/9-10'],
  }),
  'show mac address-table': createTable('mac_address', {
    disp_mac_addr: MAC_ADDRESS,
    disp_vlan: '10',
    disp_port: 'Po1',
    disp_type: '* ',
    disp_is_static: 'disabled',
  }),
  'show ip arp detail vrf all': createTable('vrf', {
    'vrf-name-out': 'all',
    ...createTable('adj', { ...ADJACENCY, 'ip-addr-out': '192.0.2.9' }),
  }),
  'show ipv6 neighbor vrf all': createTable(
    'vrf',
    createTable('afi', createTable('adj', { ...ADJACENCY, 'ipv6-addr': '2001:db8::9' })),
  ),
  'show vrf detail': createTable('vrf', { vrf_name: 'LAB', vrf_state: 'Up', rd: '0:0' }),
  'show vrf interface': createTable('if', { if_name: 'Vlan10', vrf_name: 'LAB' }),
  'show ipv6 route vrf LAB': createTable(
    'vrf',
    createTable('addrf', createTable('prefix', { ipprefix: '0::/0', ...createTable('path', ROUTE_PATHS) })),
  ),
  'show spanning-tree detail': createTable('tree', {
    tree_id: 0,
    tree_tree_type: 'mst',
    bridge_mac: MAC_ADDRESS,
    tree_designated_root: '0000.5e00.5302',
    root_port_if_index: 'Po1',
    ...createTable('port', {
      if_index: 'Ethernet1/1',
      role: 'alternate',
      state: 'blocking',
      inconsistency: 0,
    }),
  }),
  'show lldp neighbors detail': createTable('nbor_detail', {
    l_port_id: 'Eth1/1',
    sys_name: 'null',
    chassis_id: MAC_ADDRESS,
    mgmt_addr: MAC_ADDRESS,
    enabled_capability: 'not advertised',
  }),
  'show cdp neighbors detail': createTable('cdp_neighbor_detail_info', {
    intf_id: 'mgmt0',
    device_id: 'spine(FDO1)',
    v4addr: ['192.0.2.5'],
    capability: 'switch',
  }),
  'show vpc': {
    'vpc-domain-id': '10',
    'vpc-peer-status': 'peer-link-down',
    ...createTable('vpc', {
      'vpc-id': 1,
      'vpc-ifindex': 'Po1',
      'vpc-port-state': 0,
      'vpc-consistency': 'not-applicable',
    }),
  },
  'show vpc peer-keepalive': { 'vpc-keepalive-dest': '192.0.2.2' },
};

const SAMPLE_TEXTS: Record<string, string> = {
  'show version': '  NXOS image file is: bootflash:///old.bin\n',
  'show boot':
    'Current Boot Variables:\nNXOS variable = bootflash://sup-1/new.bin\nBoot Variables on next reload:\nNXOS variable not set\n',
  'dir bootflash:': '  42    Jan 02 03:04:05 2026  old.bin\n 58 bytes free\n 100 bytes total\n',
  'show checkpoint summary':
    '1) app-1:\nCreated by ops\nCreated at Fri, 03:04:05 2 Jan 2026\nSystem Checkpoint Summary\n---\n2) system-fm-lldp:\n',
  'show diff rollback-patch running-config checkpoint app-1':
    '#Generating Rollback Patch\n!!\nno snmp-server community Hunter2\n',
  'show logging last 500':
    '2026 Jan  2 03:04:05.120 leaf %$ VDC-1 %$ %USER-SLOT1-3-SYSTEM_MSG: tacacs-server key Hunter2\n',
  'show running-config': 'version 10.3(5)\nusername ops password 5 Hunter2 role network-admin\n',
  'show running-config diff': '*** Startup-config\n--- Running-config\n+ snmp-server community Hunter2\n',
};

/** The commands of an ins_api request, and the sample output of each. */
export function getSampleOutputs({ body = '' }: SwitchRequest): { commands: string[]; bodies: unknown[] } {
  const { type, input } = (JSON.parse(body) as { ins_api: { type: string; input: string } }).ins_api;
  const commands = input.split(' ;');
  const samples = type === 'cli_show' ? SAMPLE_BODIES : SAMPLE_TEXTS;
  return { commands, bodies: commands.map((command) => samples[command]) };
}
