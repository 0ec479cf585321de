import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getIpAddressAsync, getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Share } from 'react-native';
import { createUninterruptedRunner } from './createUninterruptedRunner';
import { phoneNetworkMonitor } from './phoneNetworkMonitor';
import { phoneShareService } from './phoneShareService';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn() },
  Platform: { OS: 'ios' },
  Share: { share: jest.fn() },
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { NONE: 'NONE' },
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(directory, fileName) {
    return { uri: `${directory}/${fileName}`, create: jest.fn(), write: jest.fn() };
  },
}));

beforeEach(() => jest.resetAllMocks());

describe('phoneNetworkMonitor', () => {
  async function startMonitor(networkState, ipAddress = '0.0.0.0') {
    const linkStates = [];
    getNetworkStateAsync.mockResolvedValue(networkState);
    getIpAddressAsync.mockResolvedValue(ipAddress);
    phoneNetworkMonitor.addLinkListener((isLinkUp) => linkStates.push(isLinkUp));
    await flushPromises();
    return linkStates;
  }

  it.each(['WIFI', 'VPN', 'UNKNOWN'])('reports a link on %s without internet access', async (type) => {
    expect(await startMonitor({ type, isInternetReachable: false })).toEqual([true]);
  });

  it('reports a link on an interface that has an address but no default route', async () => {
    expect(await startMonitor({ type: 'NONE' }, '192.0.2.50')).toEqual([true]);
  });

  it('reads the state again on returning to the foreground', async () => {
    const linkStates = await startMonitor({ type: 'NONE' });
    getNetworkStateAsync.mockResolvedValue({ type: 'WIFI' });
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    handleAppState('active');
    await flushPromises();
    expect(linkStates).toEqual([false, true]);
  });
});

describe('phoneShareService', () => {
  it('shares short text as a message', async () => {
    await phoneShareService.shareText('VLAN 30');
    expect(Share.share).toHaveBeenCalledWith({ message: 'VLAN 30' });
  });

  it('shares text that is too long for an Android intent as a file', async () => {
    await phoneShareService.shareText('x'.repeat(300_000));
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/trunkline.txt', expect.anything());
  });
});

describe('createUninterruptedRunner', () => {
  const nativeModule = { beginTask: jest.fn(), endTask: jest.fn() };
  const runUninterrupted = createUninterruptedRunner(nativeModule);
  const countActiveHolds = () => ({
    process: nativeModule.beginTask.mock.calls.length - nativeModule.endTask.mock.calls.length,
    screen: activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length,
  });

  it('holds the process and the screen while the task runs', async () => {
    expect(await runUninterrupted(async () => countActiveHolds())).toEqual({ process: 1, screen: 1 });
  });

  it('releases both when the task rejects', async () => {
    await expect(runUninterrupted(() => Promise.reject(new Error('refused')))).rejects.toThrow('refused');
    expect(countActiveHolds()).toEqual({ process: 0, screen: 0 });
  });

  it('runs the task when the screen cannot be kept on', async () => {
    activateKeepAwakeAsync.mockRejectedValue(new Error('No current activity'));
    expect(await runUninterrupted(async () => 'applied')).toBe('applied');
  });
});
