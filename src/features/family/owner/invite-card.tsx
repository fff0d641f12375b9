import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Share, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ButtonRow } from '@/ui/components/controls/button-row';
import { showToast } from '@/ui/components/feedback/show-toast';
import { Card } from '@/ui/components/layout/card';
import { Footnote } from '@/ui/components/lists/footnote';
import { Avatar } from '@/ui/components/media/avatar';
import { MAX_QR_CODE_BYTES, QrCode } from '@/ui/components/media/qr-code';
import { Text } from '@/ui/components/text';

import { formatInviteCode } from '../invite/invite-code';
import type { Invite } from '../invite/invite-schema';

export function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const { clipboard } = useRuntime().platform;
  const { formatMessage } = useI18n();
  const name = invite.memberName;
  const code = formatInviteCode(invite);
  const fitsQrCode = code.length <= MAX_QR_CODE_BYTES;

  async function copyCode(): Promise<void> {
    await clipboard.writeText(code);
    showToast({ kind: 'success', title: formatMessage('family.invite.copied') });
  }

  /** Falls back to the clipboard when the share sheet cannot open. */
  function shareCode(): void {
    Share.share({ message: code }).catch(copyCode);
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Avatar name={name} size={48} />
          <View style={styles.text}>
            <Text role="heading" variant="heading">
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatMessage(fitsQrCode ? 'family.invite.instruction' : 'family.invite.tooLarge')}
            </Text>
          </View>
        </View>
        {fitsQrCode && <QrCode text={code} label={formatMessage('family.invite.label', { name })} />}
        <ButtonRow>
          <Button size="medium" icon={ShareIcon} label={formatMessage('family.invite.share')} onPress={shareCode} />
          <Button
            size="medium"
            variant="secondary"
            icon={Copy}
            label={formatMessage('family.invite.copy')}
            onPress={() => void copyCode()}
          />
        </ButtonRow>
      </Card>
      <Footnote icon={ShieldCheck}>{formatMessage('family.invite.note', { name })}</Footnote>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  text: { flex: 1 },
}));
