import type { Platform } from '../model/platform';
import { hasErrorKind } from '../model/switchError';
import { probeRestconf } from './iosxe/probeRestconf';
import { probeNxapi } from './nxos/probeNxapi';
import type { DriverOptions } from './SwitchDriver';

/** Tries NX-API, then RESTCONF. A refused login ends the detection, because a second one could lock the account. */
export async function detectPlatform(options: DriverOptions): Promise<Platform> {
  try {
    await probeNxapi(options);
    return 'nxos';
  } catch (nxapiError) {
    // Another web server may answer an unknown path with 403.
    if (!hasErrorKind(nxapiError, 'apiUnavailable', 'connectionRefused', 'privilege')) throw nxapiError;
    await probeRestconf(options).catch((restconfError: unknown) => {
      throw hasErrorKind(restconfError, 'apiUnavailable', 'connectionRefused') ? nxapiError : restconfError;
    });
    return 'iosxe';
  }
}
