import type { CapabilityName } from '@media-control/services/model/capabilities';
import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import Music from 'lucide-react-native/icons/music';

import type { MessageId } from '@/i18n/catalog';
import type { IconComponent } from '@/ui/components/icon';

/** A kind of media, other than films and series, that Library leads to while a service has `capability`. */
export interface Collection {
  capability: CapabilityName;
  /** The screen's route is `src/app/<path>/index.tsx`. */
  path: string;
  icon: IconComponent;
  titleId: MessageId;
  /** Says which services the screen needs. */
  noServiceId: MessageId;
}

/** In the order of the sidebar and of Library's links. */
export const COLLECTIONS: readonly Collection[] = [
  { capability: 'musicManager', path: 'music', icon: Music, titleId: 'music.title', noServiceId: 'music.noService' },
  { capability: 'bookLibrary', path: 'books', icon: BookOpen, titleId: 'books.title', noServiceId: 'books.noService' },
  {
    capability: 'photoLibrary',
    path: 'photos',
    icon: Images,
    titleId: 'photos.title',
    noServiceId: 'photos.noService',
  },
];
