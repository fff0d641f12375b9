import Layers from 'lucide-react-native/icons/layers';
import Split from 'lucide-react-native/icons/split';

/** What Pro unlocks. Each `id` is a value of the route's `feature` parameter and has `paywall.<id>.*` messages. */
export const PAID_FEATURES = [
  { id: 'services', icon: Layers },
  { id: 'routingRules', icon: Split },
] as const;
