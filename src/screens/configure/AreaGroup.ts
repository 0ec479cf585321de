import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { ConfigArea } from '../../lib/config/ConfigArea';
import type { ScreenComponents } from '../navigation/routeParams';

export interface AreaEntry {
  area: ConfigArea;
  title: string;
  /** One line under the title. Search matches it too. */
  summary: string;
  icon: LucideIcon;
  /** Lists what exists on the switch. Free to view. */
  ListScreen: ComponentType;
}

/** One section of the Configure tab. */
export interface AreaGroup {
  title: string;
  entries: AreaEntry[];
  formScreens: ScreenComponents;
}
