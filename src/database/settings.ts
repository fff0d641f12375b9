import type { CalendarEntry } from '@media-control/services/model/library-manager';

export type LibrarySortOrder = 'recentlyAdded' | 'name' | 'year' | 'rating' | 'size';

export interface AddOptions {
  rootFolderPath: string;
  qualityProfileId: number;
}

export interface Settings {
  /** Null until the user adds a service or opens the sample data. */
  activeProfileId: string | null;
  theme: 'system' | 'light' | 'dark' | 'black';
  locale: 'system' | 'en' | 'fr' | 'es' | 'de';
  librarySortOrder: LibrarySortOrder;
  hiddenCalendarKinds: CalendarEntry['kind'][];
  /** By service id, the options with which a title was last added to that library manager. */
  lastAddOptions: Record<string, AddOptions>;
  terminalFontSize: number;
  isCommandDrawerExpanded: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  activeProfileId: null,
  theme: 'system',
  locale: 'system',
  librarySortOrder: 'recentlyAdded',
  hiddenCalendarKinds: [],
  lastAddOptions: {},
  terminalFontSize: 12,
  isCommandDrawerExpanded: true,
};
