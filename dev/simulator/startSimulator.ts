import { parseArgs } from 'node:util';
import { adminCredential } from '../testCredentials';
import { createSimulatedNetwork } from './createSimulatedNetwork';
import { LOOPBACK_ADDRESS, serveOverHttps } from './serveOverHttps';

const MAX_PORT = 65_535;
const MAX_LATENCY_MS = 600_000;

function parseIntegerOption(optionName: string, text: string, minimum: number, maximum: number): number {
  const value = Number(text);
  if (/^\d+$/.test(text) && value >= minimum && value <= maximum) return value;
  throw new RangeError(
    `--${optionName} must be an integer from ${minimum} to ${maximum}; received "${text}"`,
  );
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      'base-port': { type: 'string', default: '8443' },
      'latency-ms': { type: 'string', default: '0' },
      json: { type: 'boolean', default: false },
    },
  });
  const { switches } = createSimulatedNetwork();
  const basePort = parseIntegerOption('base-port', options['base-port'], 1, MAX_PORT - switches.length + 1);
  const latencyMs = parseIntegerOption('latency-ms', options['latency-ms'], 0, MAX_LATENCY_MS);

  const listeners = await Promise.all(
    switches.map(async (simulatedSwitch, index) => {
      simulatedSwitch.faults.latencyMs = latencyMs;
      const { port } = await serveOverHttps(simulatedSwitch, basePort + index);
      const { name, platform } = simulatedSwitch.definition;
      return { name, platform, port, ...adminCredential };
    }),
  );
  if (options.json) return console.log(JSON.stringify(listeners));
  console.log(`Simulated switches are listening on https://${LOOPBACK_ADDRESS}`);
  console.table(listeners);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
