import { readPortChannels } from '../drivers/iosxe/createPortReads';
import type { SwitchDriver } from '../drivers/SwitchDriver';

function memoizeRead<Parameters extends unknown[], Data>(
  readData: (...parameters: Parameters) => Promise<Data>,
) {
  const results = new Map<string, Promise<Data>>();
  return (...parameters: Parameters): Promise<Data> => {
    const key = JSON.stringify(parameters);
    const result = results.get(key) ?? readData(...parameters);
    results.set(key, result);
    return result;
  };
}

/** Sends each read that checks share only once. The replies hold secrets, so discard it after one run. */
export function deduplicateReads(driver: SwitchDriver): SwitchDriver {
  const getSpanningTree = memoizeRead(driver.getSpanningTree);
  if (driver.platform === 'iosxe') {
    const configReader = { ...driver.configReader, readNode: memoizeRead(driver.configReader.readNode) };
    // Membership comes from the interface configuration, which several areas read too.
    const getPortChannels = () => readPortChannels(configReader);
    return { ...driver, getSpanningTree, getPortChannels, configReader };
  }
  const { readRunningConfig, readStructured, readStructuredResults, readText } = driver.configReader;
  return {
    ...driver,
    getSpanningTree,
    configReader: {
      readRunningConfig: memoizeRead(readRunningConfig),
      readStructured: memoizeRead(readStructured),
      readStructuredResults: memoizeRead(readStructuredResults),
      readText: memoizeRead(readText),
    },
  };
}
