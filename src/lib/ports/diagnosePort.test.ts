import { buildInterface } from '../../../test/modelBuilders';
import { buildTransceiver } from '../../../test/portBuilders';
import { computeInterfaceActivity } from '../model/interfaceActivity';
import { diagnosePort } from './diagnosePort';

function listVerdicts(interfaceFields, evidence = {}) {
  const switchInterface = buildInterface(interfaceFields);
  const firstSample = { capturedAt: 0, counters: buildInterface().counters };
  const activity = computeInterfaceActivity(firstSample, switchInterface, 30_000);
  return diagnosePort({ switchInterface, activity, ...evidence });
}

const listCauses = (...parameters) => listVerdicts(...parameters).map(({ cause }) => cause);

const NOT_CONNECTED = { status: 'down', statusReason: 'Not connected' };

describe('diagnosePort', () => {
  it('has no verdict for a healthy port', () => {
    expect(listVerdicts({}, { transceiver: buildTransceiver(-3) })).toEqual([]);
  });

  it('names the cause and the remedy of an err-disabled port', () => {
    expect(listVerdicts({ status: 'errDisabled', statusReason: 'BPDU guard' })).toEqual([
      {
        severity: 'critical',
        cause: 'Err-disabled: BPDU guard',
        advice:
          'A switch or a looped cable was plugged into this edge port. Remove it. Then bounce the port.',
      },
    ]);
  });

  it('quotes an unrecognised err-disabled reason', () => {
    expect(listCauses({ status: 'errDisabled', statusReason: 'vmps' })).toEqual(['Err-disabled: vmps']);
  });

  it('ignores the dark transceiver of a shut-down port', () => {
    expect(listCauses({ status: 'disabled' }, { transceiver: buildTransceiver(-40) })).toEqual([
      'Shut down in the configuration',
    ]);
  });

  it.each([
    ['Too little light arrives (-40.0 dBm)', { transceiver: buildTransceiver(-40) }],
    ['The device was denied power', { poePort: { status: 'denied' } }],
    ['Suspended from Po1', { membership: { channelName: 'Port-channel1', state: 'suspended' } }],
    ['Not connected', {}],
  ])('explains a missing link with "%s"', (expectedCause, evidence) => {
    expect(listCauses(NOT_CONNECTED, evidence)).toEqual([expectedCause]);
  });

  it('reports rising errors and weak light as one verdict', () => {
    const verdicts = listVerdicts(
      { counters: { inErrors: 9n, crcErrors: 9n } },
      { transceiver: buildTransceiver(-13.8) },
    );
    expect(verdicts).toMatchObject([
      {
        cause: 'Errors are rising',
        advice: expect.stringMatching(/^\+9 CRC in the last 30 s\. Too little light/),
      },
    ]);
  });

  it('does not count discards as errors', () => {
    expect(listVerdicts({ counters: { outDiscards: 500n } })).toEqual([]);
  });

  it('warns about half duplex', () => {
    expect(listCauses({ duplex: 'half' })).toEqual(['The link is at half duplex']);
  });

  it('names the VLANs that Spanning Tree blocks', () => {
    const stpGroups = [
      { state: 'forwarding', instances: [{ vlanId: 1 }] },
      { state: 'blocking', instances: [{ vlanId: 10 }, { vlanId: 11 }] },
    ];
    expect(listCauses({}, { stpGroups })).toEqual(['Spanning Tree blocks VLAN 10-11']);
  });
});
