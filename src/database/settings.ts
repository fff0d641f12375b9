export type LibrarySortOrder = 'recentlyAdded' | 'name' | 'year' | 'rating' | 'size';

export interface Settings {
  /** Null until the user adds a service or opens the sample data. */
  activeProfileId: string | null;
  theme: 'system' | 'light' | 'dark' | 'black';
  locale: 'system' | 'en' | 'fr' | 'es' | 'de';
  librarySortOrder: LibrarySortOrder;
}

export const DEFAULT_SETTINGS: Settings = {
  activeProfileId: null,
  theme: 'system',
  locale: 'system',
  librarySortOrder: 'recentlyAdded',
};
