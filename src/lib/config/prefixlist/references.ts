import type { ConfigNode } from '../../drivers/nxos/configTree';
import { findPolicyReferences } from '../shared/policyReferences';
import type { PrefixListConfig } from './schema';

export function createPrefixListConfig(
  prefixLists: PrefixListConfig['prefixLists'],
  rootNodes: ConfigNode[],
): PrefixListConfig {
  const names = Object.values(prefixLists).map(({ name }) => name);
  return {
    prefixLists,
    context: { references: findPolicyReferences(rootNodes, /\bprefix[\w-]* (.+)/, names) },
  };
}
