import Activity from 'lucide-react-native/icons/activity';
import Captions from 'lucide-react-native/icons/captions';
import ContainerIcon from 'lucide-react-native/icons/container';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import History from 'lucide-react-native/icons/history';
import Lamp from 'lucide-react-native/icons/lamp';
import Monitor from 'lucide-react-native/icons/monitor';
import Network from 'lucide-react-native/icons/network';
import Radar from 'lucide-react-native/icons/radar';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';

import type { CommandSection } from './command-section';

export const TERMINAL_SECTION: CommandSection = {
  capability: 'remoteShell',
  path: 'terminal',
  staysMounted: true,
  icon: SquareTerminal,
  titleId: 'terminal.title',
  noServiceId: 'terminal.noService',
};

/** In the order of the sidebar and of the Overview's tiles. Navigation reads it at launch, so it imports no feature. */
export const COMMAND_SECTIONS: readonly CommandSection[] = [
  {
    capability: 'containerHost',
    path: 'containers',
    icon: ContainerIcon,
    titleId: 'command.containers.title',
    noServiceId: 'command.containers.noService',
  },
  {
    capability: 'hypervisor',
    path: 'virtual-machines',
    icon: Monitor,
    titleId: 'command.virtualMachines.title',
    tileTitleId: 'command.virtualMachines.tileTitle',
    noServiceId: 'command.virtualMachines.noService',
  },
  {
    capability: 'storageHost',
    path: 'storage',
    icon: HardDrive,
    titleId: 'command.storage.title',
    noServiceId: 'command.storage.noService',
  },
  {
    capability: 'dnsBlocker',
    path: 'dns',
    icon: ShieldCheck,
    titleId: 'command.dns.title',
    noServiceId: 'command.dns.noService',
  },
  {
    capability: 'networkController',
    path: 'network',
    icon: Network,
    titleId: 'command.network.title',
    noServiceId: 'command.network.noService',
  },
  {
    capability: 'smartHome',
    path: 'smart-home',
    icon: Lamp,
    titleId: 'command.smartHome.title',
    noServiceId: 'command.smartHome.noService',
  },
  {
    capability: 'hostMonitor',
    path: 'host-stats',
    icon: Activity,
    titleId: 'command.hostStats.title',
    noServiceId: 'command.hostStats.noService',
  },
  {
    capability: 'uptimeMonitor',
    path: 'uptime',
    icon: HeartPulse,
    titleId: 'command.uptime.title',
    noServiceId: 'command.uptime.noService',
  },
  TERMINAL_SECTION,
  {
    capability: 'indexerManager',
    path: 'indexers',
    icon: Radar,
    titleId: 'indexers.title',
    noServiceId: 'indexers.noService',
  },
  {
    capability: 'subtitleManager',
    path: 'subtitles',
    icon: Captions,
    titleId: 'subtitles.title',
    noServiceId: 'subtitles.noService',
  },
  {
    capability: 'watchTracker',
    path: 'watch-history',
    icon: History,
    titleId: 'watchHistory.title',
    noServiceId: 'watchHistory.noService',
  },
];
