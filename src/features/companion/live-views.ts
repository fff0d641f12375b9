import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Database from 'lucide-react-native/icons/database';
import Layers from 'lucide-react-native/icons/layers';

import type { IconComponent } from '@/ui/components/icon';

/** Each has the route `/companion/<view>` and the message `companion.<view>.title`. */
export const LIVE_VIEWS = ['stacks', 'volumes', 'updates'] as const;

export type LiveView = (typeof LIVE_VIEWS)[number];

export const LIVE_VIEW_ICONS: Record<LiveView, IconComponent> = { stacks: Layers, volumes: Database, updates: ArrowUp };
