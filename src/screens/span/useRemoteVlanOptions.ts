import type { Option } from '../../components/option';
import { DEFAULT_VLAN_IDS } from '../../lib/model/vlanList';
import { useVlanOptions } from '../configure/pickerOptions';

export function useRemoteVlanOptions(): Option<number>[] {
  return useVlanOptions().filter(({ value }) => !DEFAULT_VLAN_IDS.includes(value));
}
