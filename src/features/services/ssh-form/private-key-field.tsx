import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { TextButton } from '@/ui/components/controls/text-button';
import { showToast } from '@/ui/components/feedback/show-toast';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { FieldError } from '@/ui/components/fields/field-error';
import { ActionRow } from '@/ui/components/lists/action-row';
import { CodeRow } from '@/ui/components/lists/code-row';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

import { isPrivateKey, type SshFormValues } from './ssh-form-values';

const MAX_KEY_SIZE_BYTES = 32 * 1024;

/** Pastes, imports or generates the form's key. The private key itself is never shown. */
export function PrivateKeyField({ control }: { control: Control<SshFormValues> }): ReactNode {
  const { formatMessage } = useI18n();
  const { clipboard, pickTextFile, generateSshKeyPair } = useRuntime().platform;
  const { field, fieldState } = useController({ control, name: 'keyPair' });
  const { value: keyPair, onChange } = field;
  const [isInputRejected, setIsInputRejected] = useState(false);
  const errorMessage = isInputRejected ? formatMessage('sshForm.key.invalid') : fieldState.error?.message;

  function acceptKey(text: string, publicKey?: string): void {
    const privateKey = text.trim();
    setIsInputRejected(!isPrivateKey(privateKey));
    if (isPrivateKey(privateKey)) {
      onChange({ privateKey, publicKey });
    }
  }

  async function generateKey(): Promise<void> {
    const { privateKey, publicKey } = await generateSshKeyPair();
    acceptKey(privateKey, publicKey);
  }

  async function importKey(): Promise<void> {
    const [, file] = await attemptAsync(() => pickTextFile({ maxSizeBytes: MAX_KEY_SIZE_BYTES }));
    if (file?.status !== 'cancelled') {
      acceptKey(file?.status === 'picked' ? file.text : '');
    }
  }

  async function copyPublicKey(publicKey: string): Promise<void> {
    await clipboard.writeText(publicKey);
    showToast({ kind: 'success', title: formatMessage('sshForm.key.copied') });
  }

  if (!keyPair) {
    return (
      <>
        <ListGroup>
          <ActionRow icon={KeyRound} title={formatMessage('sshForm.key.generate')} onPress={() => void generateKey()} />
          <ActionRow
            icon={ClipboardPaste}
            title={formatMessage('sshForm.key.paste')}
            onPress={() => void clipboard.readText().then(acceptKey)}
          />
          <ActionRow icon={FileUp} title={formatMessage('sshForm.key.import')} onPress={() => void importKey()} />
        </ListGroup>
        {errorMessage !== undefined && <FieldError message={errorMessage} />}
      </>
    );
  }

  const { publicKey } = keyPair;
  const keyRow = (
    <ListRow
      title={formatMessage('sshForm.key.added')}
      leading={<IconTile icon={KeyRound} tone="success" />}
      control={<TextButton label={formatMessage('common.remove')} onPress={() => onChange(null)} />}
    />
  );
  return publicKey === undefined ? (
    <ListGroup>
      {keyRow}
      <ControlledTextField
        control={control}
        name="passphrase"
        label={formatMessage('serviceForm.credential.passphrase')}
        placeholder={formatMessage('sshForm.passphraseHint')}
        autoComplete="off"
        isSecret
      />
    </ListGroup>
  ) : (
    <ListGroup>
      {keyRow}
      <CodeRow label={formatMessage('sshForm.key.public')} code={publicKey} />
      <ActionRow icon={Copy} title={formatMessage('sshForm.key.copy')} onPress={() => void copyPublicKey(publicKey)} />
    </ListGroup>
  );
}
