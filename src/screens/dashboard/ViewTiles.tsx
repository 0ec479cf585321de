import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Boxes from 'lucide-react-native/icons/boxes';
import Cable from 'lucide-react-native/icons/cable';
import Cpu from 'lucide-react-native/icons/cpu';
import FileCode from 'lucide-react-native/icons/file-code';
import GitFork from 'lucide-react-native/icons/git-fork';
import Globe from 'lucide-react-native/icons/globe';
import Layers from 'lucide-react-native/icons/layers';
import Network from 'lucide-react-native/icons/network';
import Route from 'lucide-react-native/icons/route';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Table2 from 'lucide-react-native/icons/table-2';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import { useAppNavigation } from '../navigation/useAppNavigation';

const VIEWS = [
  { routeName: 'Vlans', icon: Layers },
  { routeName: 'MacTable', icon: Table2 },
  { routeName: 'ArpTable', icon: ArrowLeftRight },
  { routeName: 'Routes', icon: Route },
  { routeName: 'SpanningTree', icon: GitFork },
  { routeName: 'Neighbours', icon: Network },
  { routeName: 'Diagnostics', icon: Stethoscope },
  { routeName: 'Logs', icon: ScrollText },
  { routeName: 'Hardware', icon: Cpu },
  { routeName: 'PortChannels', icon: Cable },
  { routeName: 'IpInterfaces', icon: Globe },
  { routeName: 'Vrfs', icon: Boxes },
] as const;

export function ViewTiles() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <TileGrid>
        {VIEWS.map(({ routeName, icon }) => (
          <Tile
            key={routeName}
            icon={icon}
            label={t(`dashboard.views.${routeName}`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </TileGrid>
      <RowGroup>
        <ListRow
          icon={FileCode}
          title={t('dashboard.views.RunningConfig')}
          hasChevron
          onPress={() => navigation.navigate('RunningConfig')}
        />
      </RowGroup>
    </>
  );
}
