import Activity from 'lucide-react-native/icons/activity';
import Layers from 'lucide-react-native/icons/layers';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';

/** What Pro unlocks. Each `id` is a value of the route's `feature` parameter and has `paywall.<id>.*` messages. */
export const PAID_FEATURES = [
  { id: 'services', icon: Layers },
  { id: 'routingRules', icon: Split },
  { id: 'family', icon: Users },
  { id: 'liveViews', icon: Activity },
] as const;
