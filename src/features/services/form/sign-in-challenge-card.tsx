import type { SignInChallenge } from '@media-control/services/model/code-sign-in';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { TextButton } from '@/ui/components/controls/text-button';
import { Spinner } from '@/ui/components/feedback/spinner';
import { Card } from '@/ui/components/layout/card';
import { Text } from '@/ui/components/text';

interface SignInChallengeCardProps {
  challenge: SignInChallenge;
  onCancel: () => void;
}

function SignInCode({ code }: { code: string }): ReactNode {
  const { formatMessage } = useI18n();
  const characters = code.split('');

  return (
    <View accessible aria-label={formatMessage('codeSignIn.code', { code: characters.join(' ') })} style={styles.code}>
      {characters.map((character, index) => (
        <View key={index} style={styles.cell}>
          <Text variant="title">{character}</Text>
        </View>
      ))}
    </View>
  );
}

/** What the user needs to approve a sign-in: a code to enter elsewhere, or a web page. */
export function SignInChallengeCard({ challenge: { code, url }, onCancel }: SignInChallengeCardProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <Card style={styles.card}>
      {code !== undefined && <SignInCode code={code} />}
      {url !== undefined && (
        <Button
          variant="secondary"
          size="medium"
          icon={ExternalLink}
          label={formatMessage('codeSignIn.openPage', { host: new URL(url).hostname })}
          onPress={() => void openURL(url)}
        />
      )}
      <View style={styles.status}>
        <Spinner />
        <Text color="textSecondary" aria-live="polite" style={styles.statusLabel}>
          {formatMessage('codeSignIn.waiting')}
        </Text>
        <TextButton label={formatMessage('common.cancel')} onPress={onCancel} />
      </View>
    </Card>
  );
}

const MAX_CELL_WIDTH = 56;

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  code: { flexDirection: 'row', justifyContent: 'center', gap: theme.spacing.sm },
  cell: {
    flex: 1,
    maxWidth: MAX_CELL_WIDTH,
    alignItems: 'center',
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radii.backdrop,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.background,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  statusLabel: { flex: 1 },
}));
