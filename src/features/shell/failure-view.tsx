import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { StateMessage, type StateMessageProps } from '@/ui/components/feedback/state-message';

/** A message that fills the screen. It uses no navigation or service context, since those may be what failed. */
export function FailureView(props: StateMessageProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.screen}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
    >
      <StateMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { backgroundColor: theme.colors.background },
}));
