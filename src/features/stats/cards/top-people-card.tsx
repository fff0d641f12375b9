import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useImageSource } from '@/connections/image-source';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { ChartCard } from '@/ui/components/charts/chart-card';
import { Avatar } from '@/ui/components/media/avatar';
import { Text } from '@/ui/components/text';

import type { RankedPerson } from '../figures/taste-profile';
import { formatWatchTime } from './format-watch-time';

export function TopPeopleCard({ people }: { people: RankedPerson[] }): ReactNode {
  const { formatMessage } = useI18n();

  if (people.length === 0) {
    return null;
  }
  return (
    <ChartCard title={formatMessage('stats.topPeople')}>
      {people.map((person) => (
        <PersonRow key={person.name} person={person} />
      ))}
    </ChartCard>
  );
}

function PersonRow({ person: { name, role, portrait, titleCount, minutes } }: { person: RankedPerson }): ReactNode {
  const { formatMessage } = useI18n();
  const source = useImageSource(portrait);

  return (
    <View accessible style={styles.row}>
      <Avatar name={name} source={source} size={40} tone="neutral" />
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([formatMessage(`stats.role.${role}`), formatMessage('stats.titleCount', { count: titleCount })])}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" isTabular>
        {formatWatchTime(minutes, formatMessage)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  text: { flex: 1 },
}));
