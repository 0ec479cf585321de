import type { InterfaceSettings } from '../config/interface/schema';
import type { ConfigChangeRequest } from './ChangeRequest';

/** Edits a few fields without reading the configuration first. The preview takes the others from the switch. */
export function createInterfaceRequest(
  interfaceName: string,
  before: Partial<InterfaceSettings>,
  after: Partial<InterfaceSettings>,
): ConfigChangeRequest {
  return {
    type: 'config',
    areaId: 'interface',
    edits: [{ section: 'interfaces', key: interfaceName, before, after }],
  };
}
