import type { DriverOptions } from '../SwitchDriver';
import { createNxapiSession } from './createNxapiSession';
import { createShowRequest, PROBE_COMMAND } from './nxapiRequests';

/** Resolves on any NX-API envelope, even one that refuses the command. */
export async function probeNxapi(options: DriverOptions): Promise<void> {
  // A failed probe is not yet a failed connection.
  const session = createNxapiSession({ ...options, onRequestSettled: undefined });
  await session.sendRequest(createShowRequest([PROBE_COMMAND], 'cli_show'));
}
