import type { CodeProblem } from '@media-control/companion-protocol/versioned-code';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useRef, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { TextButton } from '@/ui/components/controls/text-button';
import { FieldError } from '@/ui/components/fields/field-error';
import { TextField } from '@/ui/components/fields/text-field';
import { Footnote } from '@/ui/components/lists/footnote';
import { playErrorHaptic, playSuccessHaptic } from '@/ui/haptics';
import { FormScreen } from '@/ui/navigation/form-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { parseScannedCode, type ScannedCode } from '../scanned-code';
import { CameraPanel } from './camera-panel';

type CodeSource = 'camera' | 'field';

/** Reads a code from the camera or the text field, and passes it on when it is valid. */
export function CodeEntry({ onCode }: { onCode: (code: ScannedCode) => void }): ReactNode {
  const { clipboard } = useRuntime().platform;
  const { formatMessage } = useI18n();
  const [fieldText, setFieldText] = useState('');
  const [refusal, setRefusal] = useState<{ source: CodeSource; problem: CodeProblem }>();
  const lastScannedTextRef = useRef<string>(undefined);

  function submitText(text: string, source: CodeSource): void {
    const result = parseScannedCode(text);
    if (result.kind === 'invalid') {
      playErrorHaptic();
      setRefusal({ source, problem: result.problem });
    } else {
      playSuccessHaptic();
      onCode(result);
    }
  }

  function handleScan(text: string): void {
    if (text !== lastScannedTextRef.current) {
      lastScannedTextRef.current = text;
      submitText(text, 'camera');
    }
  }

  function changeFieldText(text: string): void {
    setFieldText(text);
    setRefusal(undefined);
  }

  function describeRefusal(source: CodeSource): { title: string; message: string } | undefined {
    return refusal?.source === source
      ? {
          title: formatMessage(`scanner.problem.${refusal.problem}.title`),
          message: formatMessage(`scanner.problem.${refusal.problem}.message`),
        }
      : undefined;
  }

  const cameraError = describeRefusal('camera');
  const fieldError = describeRefusal('field');
  const pasteButton = (
    <TextButton
      label={formatMessage('scanner.paste')}
      onPress={() => void clipboard.readText().then(changeFieldText)}
    />
  );
  const continueButton = (
    <Button
      label={formatMessage('common.continue')}
      isDisabled={fieldText.trim() === ''}
      onPress={() => submitText(fieldText, 'field')}
    />
  );

  return (
    <>
      <ScreenHeader title={formatMessage('scanner.title')} />
      <FormScreen footer={continueButton}>
        <CameraPanel hasError={cameraError !== undefined} onScan={handleScan} />
        {cameraError && <FieldError {...cameraError} />}
        <TextField
          label={formatMessage('scanner.field.label')}
          placeholder={formatMessage('scanner.field.placeholder')}
          autoComplete="off"
          returnKeyType="go"
          enablesReturnKeyAutomatically
          value={fieldText}
          trailing={fieldText === '' && pasteButton}
          errorTitle={fieldError?.title}
          errorMessage={fieldError?.message}
          onChangeText={changeFieldText}
          onSubmitEditing={() => submitText(fieldText, 'field')}
        />
        <Footnote icon={SquareTerminal}>{formatMessage('service.companion.help')}</Footnote>
        <Footnote icon={Users}>{formatMessage('scanner.inviteHelp')}</Footnote>
      </FormScreen>
    </>
  );
}
