import { computeOscillatingValue } from '../../counters';
import type { SwitchDefinition } from '../../SwitchDefinition';
import type { NxosModule } from '../engine/NxosModule';
import { createTable, joinLines } from '../formatting';
import type { NxosState } from '../NxosState';

export const MEMORY_KILOBYTES = 24_569_356;

const FAN_MODEL = 'NXA-FAN-30CFM-B';
const SUPPLY_MODEL = 'NXA-PAC-500W-PI';
const FAN_NUMBERS = [1, 2, 3, 4];
const SUPPLY_NUMBERS = [1, 2];
const MODULE_TYPE = '48x10/25G + 6x40/100G Ethernet Module';
const PROCESS_NAMES = ['tahusd', 'nginx', 'netstack', 'stp', 'ethpm', 'l2fm', 'snmpd', 'urib', 'vpc', 'lldp'];
const SENSORS = [
  { sensor: 'FRONT', celsius: 29, minthres: '70', majthres: '80' },
  { sensor: 'BACK', celsius: 33, minthres: '42', majthres: '70' },
  { sensor: 'CPU', celsius: 44, minthres: '80', majthres: '90' },
  { sensor: 'Homewood', celsius: 56, minthres: '90', majthres: '110' },
];

export function describeChassis({ model }: SwitchDefinition): string {
  return `Nexus9000 ${model.replace('N9K-', '')} Chassis`;
}

function getCpuPercent({ definition, getCurrentTime }: NxosState): number {
  return Math.min(
    100,
    Math.max(1, definition.cpuPercent + computeOscillatingValue(10, 'cpu', getCurrentTime()) - 10),
  );
}

function getSystemResources(state: NxosState): object {
  const cpuPercent = getCpuPercent(state);
  const usedKilobytes = Math.round((MEMORY_KILOBYTES * state.definition.memoryPercent) / 100);
  return {
    load_avg_1min: (cpuPercent / 25).toFixed(2),
    processes_total: 620,
    processes_running: 1,
    cpu_state_user: (cpuPercent * 0.6).toFixed(2),
    cpu_state_kernel: (cpuPercent * 0.4).toFixed(2),
    cpu_state_idle: (100 - cpuPercent).toFixed(2),
    memory_usage_total: MEMORY_KILOBYTES,
    memory_usage_used: usedKilobytes,
    memory_usage_free: MEMORY_KILOBYTES - usedKilobytes,
    current_memory_status: 'OK',
  };
}

function getProcesses(state: NxosState): object {
  const cpuPercent = getCpuPercent(state);
  const rows = PROCESS_NAMES.map((process, index) => {
    const percent = cpuPercent * 0.4 * 0.6 ** index;
    const runtime = Math.round(((state.getCurrentTime() - state.bootedAt) * percent) / 100);
    return {
      pid: 2140 + index * 317,
      runtime,
      invoked: runtime * 4,
      usecs: 250,
      onesec: percent.toFixed(2),
      process,
    };
  });
  return { ...createTable('process_cpu', rows), idle_percent: (100 - cpuPercent).toFixed(2) };
}

function getEnvironment({ definition, getCurrentTime }: NxosState): object {
  const fans = FAN_NUMBERS.map((number) => ({
    fanname: `Fan${number}(sys_fan${number})`,
    fanmodel: FAN_MODEL,
    fanhwver: '--',
    fandir: 'front-to-back',
    fanstatus: definition.hasFailedFan && number === 2 ? 'Failure' : 'Ok',
  }));
  const supplies = SUPPLY_NUMBERS.map((psnum) => ({
    psnum,
    psmodel: SUPPLY_MODEL,
    ...(definition.hasUnpoweredSupply && psnum === 2
      ? { actual_out: '0 W', actual_input: '0 W', tot_capa: '0 W', ps_status: 'Shutdown' }
      : {
          actual_out: `${94 + psnum * 4} W`,
          actual_input: `${108 + psnum * 4} W`,
          tot_capa: '500 W',
          ps_status: 'Ok',
        }),
  }));
  const sensors = SENSORS.map(({ celsius, ...sensor }) => ({
    tempmod: 1,
    ...sensor,
    curtemp: String(Math.round(celsius - 4 + computeOscillatingValue(4, sensor.sensor, getCurrentTime()))),
    alarmstatus: 'Ok',
  }));
  return {
    fandetails: { ...createTable('faninfo', fans), fan_filter_status: 'NotSupported' },
    powersup: {
      voltage_level: 12,
      ...createTable('psinfo', supplies),
      power_summary: { ps_redun_mode: 'PS-Redundant', tot_pow_capacity: '500.00 W' },
    },
    ...createTable('tempinfo', sensors),
  };
}

function listInventory(definition: SwitchDefinition) {
  const { model, serial } = definition;
  const chassis = describeChassis(definition);
  return [
    ['Chassis', chassis, model, serial],
    ['Slot 1', MODULE_TYPE, model, serial],
    ...SUPPLY_NUMBERS.map((number) => [
      `Power Supply ${number}`,
      `${chassis} Power Supply`,
      SUPPLY_MODEL,
      `ART${number}${serial.slice(4)}`,
    ]),
    ...FAN_NUMBERS.map((number) => [`Fan ${number}`, `${chassis} Fan Module`, FAN_MODEL, 'N/A']),
  ].map(([name, description, productid, serialnum]) => ({
    name: `"${name}"`,
    desc: `"${description}"`,
    productid,
    vendorid: 'V01',
    serialnum,
  }));
}

export const hardwareModule: NxosModule = {
  showCommands: [
    { pattern: /^show system resources$/, getJson: ({ state }) => getSystemResources(state) },
    { pattern: /^show processes cpu$/, getJson: ({ state }) => getProcesses(state) },
    { pattern: /^show environment$/, getJson: ({ state }) => getEnvironment(state) },
    {
      pattern: /^show inventory$/,
      getJson: ({ state }) => createTable('inv', listInventory(state.definition)),
      getText: ({ state }) =>
        joinLines(
          listInventory(state.definition).flatMap((item) => [
            `NAME: ${item.name},  DESCR: ${item.desc}`,
            `PID: ${item.productid} ,  VID: ${item.vendorid} ,  SN: ${item.serialnum}`,
            '',
          ]),
        ),
    },
  ],
};
