import { hashText } from '../../counters';
import type { NxosModule } from '../engine/NxosModule';
import { createTable } from '../formatting';
import type { InterfaceState } from '../interfaceStates';
import { selectInterfaces } from './interfaceStatus';

const RECEIVE_WARNING_DBM = -9.9;
const RECEIVE_ALARM_DBM = -13.97;

function createLaneRow(receiveDbm: number): object {
  const lowFlag = receiveDbm < RECEIVE_ALARM_DBM ? '--' : '-';
  return {
    temperature: '34.48',
    temp_flag: null,
    temp_alrm_hi: '75.00',
    temp_alrm_lo: '-5.00',
    temp_warn_hi: '70.00',
    temp_warn_lo: '0.00',
    tx_pwr: '-2.10',
    tx_pwr_flag: null,
    tx_pwr_alrm_hi: '1.69',
    tx_pwr_alrm_lo: '-11.30',
    tx_pwr_warn_hi: '-1.30',
    tx_pwr_warn_lo: '-7.30',
    rx_pwr: receiveDbm.toFixed(2),
    rx_pwr_flag: receiveDbm < RECEIVE_WARNING_DBM ? lowFlag : null,
    rx_pwr_alrm_hi: '1.99',
    rx_pwr_alrm_lo: RECEIVE_ALARM_DBM.toFixed(2),
    rx_pwr_warn_hi: '-1.00',
    rx_pwr_warn_lo: RECEIVE_WARNING_DBM.toFixed(2),
  };
}

function createTransceiverRow({ name, link }: InterfaceState): object {
  if (!link) return { interface: name, sfp: 'not present' };
  const { speedMbps, receiveDbm } = link;
  const type = `${speedMbps >= 40_000 ? 'QSFP' : 'SFP'}-${speedMbps / 1000}G-${receiveDbm === undefined ? 'CU3M' : 'SR'}`;
  return {
    interface: name,
    sfp: 'present',
    type,
    name: 'CISCO',
    partnum: type,
    serialnum: `SIM${hashText(name).toString(16).toUpperCase()}`,
    nom_bitrate: String(speedMbps),
    ...createTable('lane', receiveDbm === undefined ? [] : [createLaneRow(receiveDbm)]),
  };
}

export const transceiversModule: NxosModule = {
  showCommands: [
    {
      pattern: /^show interface(?: (.+))? transceiver details$/,
      getJson: ({ state, values: [name] }) =>
        createTable(
          'interface',
          selectInterfaces(state, name)
            .filter(({ type }) => type === 'Ethernet')
            .map(createTransceiverRow),
        ),
    },
  ],
};
