import type { Entity } from '@media-control/services/model/smart-home';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Blinds from 'lucide-react-native/icons/blinds';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Gauge from 'lucide-react-native/icons/gauge';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plug from 'lucide-react-native/icons/plug';
import Radar from 'lucide-react-native/icons/radar';
import Siren from 'lucide-react-native/icons/siren';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Zap from 'lucide-react-native/icons/zap';

import type { IconComponent } from '@/ui/components/icon';

const KIND_ICONS = { light: Lightbulb, switch: Plug, fan: Fan, climate: Thermometer, scene: Sparkles };
const QUANTITY_ICONS = {
  temperature: Thermometer,
  humidity: Droplets,
  power: Zap,
  energy: Zap,
  battery: BatteryMedium,
  other: Gauge,
};
const CATEGORY_ICONS = { opening: DoorOpen, motion: Radar, hazard: Siren, other: Gauge };

export function getEntityIcon(entity: Entity): IconComponent {
  if (entity.kind === 'cover') {
    return entity.isEntrance ? DoorOpen : Blinds;
  }
  if (entity.kind === 'lock') {
    return entity.status === 'locked' ? Lock : LockOpen;
  }
  if (entity.kind === 'sensor') {
    return QUANTITY_ICONS[entity.quantity];
  }
  return entity.kind === 'binarySensor' ? CATEGORY_ICONS[entity.category] : KIND_ICONS[entity.kind];
}
