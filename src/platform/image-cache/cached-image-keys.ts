/** The keys that were in expo-image's cache during this launch. Its own lookup is too late for a recycled list cell. */
export const cachedImageKeys = new Set<string>();
