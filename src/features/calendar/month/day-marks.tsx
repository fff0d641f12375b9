import type { ScheduledRelease } from '@media-control/services/model/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/ui/components/text';
import type { ColorName } from '@/ui/theme/themes';

import { isEntryMissing } from '../entries/describe-entry';
import { EntryArtwork } from '../entries/entry-artwork';
import { getEntryKey } from '../entries/merge-entries';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 5;
const POSTER_SLOT_COUNT = 2;
const POSTER_WIDTH = 28;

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

/** When the posters do not fit, the last slot counts the remaining entries. */
export function DayPosters({ entries }: { entries: ScheduledRelease[] }): ReactNode {
  const posterCount = entries.length > POSTER_SLOT_COUNT ? POSTER_SLOT_COUNT - 1 : entries.length;

  return (
    <View role="img" aria-hidden style={styles.posters}>
      {entries.slice(0, posterCount).map((entry) => (
        <EntryArtwork key={getEntryKey(entry)} entry={entry} width={POSTER_WIDTH} />
      ))}
      {entries.length > posterCount && (
        <View style={styles.remainder}>
          <Text variant="footnoteStrong" color="textSecondary" allowFontScaling={false}>
            {`+${entries.length - posterCount}`}
          </Text>
        </View>
      )}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    height: POSTER_WIDTH * 1.5,
    marginVertical: theme.spacing.xs,
  },
  remainder: {
    width: POSTER_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.thumbnail,
    backgroundColor: theme.colors.surfaceRaised,
  },
}));
