import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/ui/components/icon';

export function FamilyAvatar(): ReactNode {
  return (
    <View style={styles.disc}>
      <Icon icon={Users} size={40} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  disc: { padding: theme.spacing.xl, borderRadius: theme.radii.pill, backgroundColor: theme.colors.accent },
}));
