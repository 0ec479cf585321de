import type { AuthenticationResult, DeviceAuthenticator } from '../src/lib/services/AppServices';

export class FakeDeviceAuthenticator implements DeviceAuthenticator {
  result: AuthenticationResult = 'authenticated';
  isSnapshotCovered = false;

  async authenticateUser(): Promise<AuthenticationResult> {
    return this.result;
  }

  async setSnapshotCovered(isCovered: boolean): Promise<void> {
    this.isSnapshotCovered = isCovered;
  }
}
