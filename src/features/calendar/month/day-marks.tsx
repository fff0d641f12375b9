import type { ScheduledRelease } from '@media-control/services/model/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/ui/theme/themes';

import { isEntryMissing } from '../entries/describe-entry';
import { EntryArtwork } from '../entries/entry-artwork';
import { getEntryKey } from '../entries/merge-entries';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 5;
const MAX_POSTER_COUNT = 3;
const POSTER_WIDTH = 38;
const POSTER_OVERLAP = 27;

function getDotColor(entry: ScheduledRelease, today: string): ColorName {
  if (entry.hasFile) {
    return 'success';
  }
  return isEntryMissing(entry, today) ? 'warning' : 'accent';
}

export function DayDots({ entries, today }: { entries: ScheduledRelease[]; today: string }): ReactNode {
  return (
    <View style={styles.dots}>
      {entries.slice(0, MAX_DOT_COUNT).map((entry) => (
        <View key={getEntryKey(entry)} style={styles.dot(getDotColor(entry, today))} />
      ))}
    </View>
  );
}

export function DayPosters({ entries }: { entries: ScheduledRelease[] }): ReactNode {
  // The last poster is drawn on top.
  const stackedEntries = entries.slice(0, MAX_POSTER_COUNT).reverse();

  return (
    <View role="img" aria-hidden style={styles.posters}>
      {stackedEntries.map((entry) => (
        <View key={getEntryKey(entry)} style={styles.poster}>
          <EntryArtwork entry={entry} width={POSTER_WIDTH} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE },
  dot: (color: ColorName) => ({
    width: DOT_SIZE,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[color],
  }),
  posters: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    height: POSTER_WIDTH * 1.5,
    marginVertical: theme.spacing.xs,
    paddingLeft: POSTER_OVERLAP,
  },
  poster: {
    marginLeft: -POSTER_OVERLAP,
    borderRadius: theme.radii.thumbnail,
    boxShadow: `2px 0 0 ${theme.colors.surface}`,
  },
}));
