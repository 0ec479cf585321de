import { adminCredential } from '../../../dev/testCredentials';
import { createTestSwitch, PLATFORM_SWITCHES } from '../../../test/createTestEnvironment';
import { connectToSwitch } from './connectToSwitch';

describe.each(PLATFORM_SWITCHES)('on $platform', ({ platform, switchName }) => {
  it('detects an unknown platform', async () => {
    const { runtime, profile } = await createTestSwitch(switchName);
    const result = await connectToSwitch(runtime, { ...profile, platform: 'unknown' });
    expect(result.connection.driver.platform).toBe(platform);
  });

  it('detects the platform again when the stored one is outdated', async () => {
    const { runtime, profile } = await createTestSwitch(switchName);
    const result = await connectToSwitch(runtime, {
      ...profile,
      platform: platform === 'nxos' ? 'iosxe' : 'nxos',
    });
    expect(result.connection.driver.platform).toBe(platform);
  });

  it('sends no request before the certificate is trusted', async () => {
    const { runtime, profile, simulatedSwitch } = await createTestSwitch(switchName);
    const result = await connectToSwitch(runtime, { ...profile, pinnedFingerprint: null });
    expect(result).toEqual({ outcome: 'untrusted', certificate: simulatedSwitch.getCertificate() });
    expect(simulatedSwitch.requestLog).toEqual([]);
  });

  it('refuses a self-signed certificate in strict mode', async () => {
    const { runtime, profile } = await createTestSwitch(switchName);
    const result = await connectToSwitch(runtime, { ...profile, trustMode: 'strict' });
    expect(result).toMatchObject({ outcome: 'failed', error: { kind: 'tls' } });
  });

  it('causes one failed login with a wrong password', async () => {
    const credential = { ...adminCredential, password: 'incorrect' };
    const { runtime, profile, simulatedSwitch } = await createTestSwitch(switchName, { credential });
    expect(await connectToSwitch(runtime, { ...profile, platform: 'unknown' })).toEqual({
      outcome: 'loginRefused',
    });
    expect(simulatedSwitch.requestLog.filter(({ status }) => status === 401)).toHaveLength(1);
  });
});
