import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * A URLSession delegate can accept a self-signed certificate on a user-entered host only with
 * NSAllowsArbitraryLoads. iOS ignores that key beside the template's NSAllowsLocalNetworking, so the whole
 * dictionary is replaced.
 */
const withIosSwitchAccess: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: true };
    plistConfig.modResults.NSLocalNetworkUsageDescription =
      'Trunkline connects directly to the switches that you add on your network.';
    return plistConfig;
  });

export default withIosSwitchAccess;
