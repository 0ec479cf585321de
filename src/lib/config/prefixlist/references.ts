import type { ConfigNode } from '../../drivers/nxos/configTree';
import { findPolicyReferences } from '../shared/policyReferences';
import type { PrefixListConfig } from './schema';

export function createPrefixListConfig(
  prefixLists: PrefixListConfig['prefixLists'],
  rootNodes: ConfigNode[],
): PrefixListConfig {
  return {
    prefixLists,
    context: { references: findPolicyReferences(rootNodes, /\bprefix[\w-]* (.+)/) },
  };
}
