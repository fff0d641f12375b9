import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/ui/components/text';

interface FamilyHeadingProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function FamilyHeading({ illustration, title, message }: FamilyHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {illustration}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="paragraph" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 340,
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.lg,
  },
  title: { alignSelf: 'stretch', marginTop: theme.spacing.sm },
}));
