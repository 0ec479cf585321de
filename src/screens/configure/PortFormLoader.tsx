import type { ComponentType } from 'react';
import type { ConfigArea } from '../../lib/config/ConfigArea';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { AreaFormLoader } from './AreaFormLoader';

export interface PortFormProps<Config extends object> {
  area: ConfigArea<Config>;
  title: string;
  config: Config;
  /** undefined when the form lets the user choose the ports. */
  interfaceName?: string;
}

interface PortFormLoaderProps<Config extends object> extends Omit<PortFormProps<Config>, 'config'> {
  Form: ComponentType<PortFormProps<Config>>;
}

/** AreaFormLoader for an area's per-port settings. The name of a given port replaces `title`. */
export function PortFormLoader<Config extends object>({
  area,
  title,
  interfaceName,
  Form,
}: PortFormLoaderProps<Config>) {
  const formTitle = interfaceName ? abbreviateInterfaceName(interfaceName) : title;
  return (
    <AreaFormLoader area={area} title={formTitle}>
      {(config) => <Form area={area} title={formTitle} config={config} interfaceName={interfaceName} />}
    </AreaFormLoader>
  );
}
