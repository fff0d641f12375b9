import type { ScheduledRelease } from '@media-control/services/model/calendar';

export type LibrarySortOrder = 'recentlyAdded' | 'name' | 'year' | 'rating' | 'size';

export interface AddOptions {
  rootFolderPath: string;
  qualityProfileId: number;
}

/** One item of a list that the user orders and switches. */
export interface LayoutEntry<Id extends string = string> {
  id: Id;
  isVisible: boolean;
}

export interface Settings {
  /** Null until the user adds a service or opens the sample data. */
  activeProfileId: string | null;
  theme: 'system' | 'light' | 'dark' | 'black';
  accent: 'blue' | 'indigo' | 'purple' | 'pink' | 'red' | 'orange' | 'gold' | 'green' | 'teal' | 'graphite';
  locale: 'system' | 'en' | 'fr' | 'es' | 'de';
  /** Each layout is empty until the user edits it, and may hold ids from another version of the app. */
  tabLayout: LayoutEntry[];
  shortcutLayout: LayoutEntry[];
  homeRowLayout: LayoutEntry[];
  cornerButton: 'off' | 'left' | 'right';
  isAppLockEnabled: boolean;
  isCrashReportingEnabled: boolean;
  librarySortOrder: LibrarySortOrder;
  hiddenCalendarKinds: ScheduledRelease['kind'][];
  /** By service id, the options with which a title was last added to that library manager. */
  lastAddOptions: Record<string, AddOptions>;
  terminalFontSize: number;
  isCommandDrawerExpanded: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  activeProfileId: null,
  theme: 'system',
  accent: 'blue',
  locale: 'system',
  tabLayout: [],
  shortcutLayout: [],
  homeRowLayout: [],
  cornerButton: 'off',
  isAppLockEnabled: false,
  isCrashReportingEnabled: true,
  librarySortOrder: 'recentlyAdded',
  hiddenCalendarKinds: [],
  lastAddOptions: {},
  terminalFontSize: 12,
  isCommandDrawerExpanded: true,
};
