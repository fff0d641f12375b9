import type { Challenge } from '@media-control/terminal/protocol';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { TextField } from '@/ui/components/fields/text-field';

import { PromptLayout } from './prompt-layout';

interface ChallengeFormProps {
  serviceName: string;
  challenge: Challenge;
  onSubmit: (answers: string[]) => void;
  onCancel: () => void;
}

/** Asks for what signing in needs and the app has not stored. The answers are not kept. */
export function ChallengeForm({ serviceName, challenge, onSubmit, onCancel }: ChallengeFormProps): ReactNode {
  const { formatMessage } = useI18n();
  const [answersByIndex, setAnswersByIndex] = useState<Record<number, string>>({});
  const { instructions, prompts } =
    challenge.kind === 'keyboardInteractive'
      ? challenge
      : {
          instructions: '',
          prompts: [{ label: formatMessage(`serviceForm.credential.${challenge.kind}`), isSecret: true }],
        };

  function submitAnswers(): void {
    onSubmit(prompts.map((_prompt, index) => answersByIndex[index] ?? ''));
  }

  return (
    <PromptLayout
      icon={KeyRound}
      tone="accent"
      title={formatMessage('terminal.challenge.title', { service: serviceName })}
      message={instructions || formatMessage('terminal.challenge.message')}
      action={{ label: formatMessage('common.continue'), onPress: submitAnswers }}
      secondaryAction={{ label: formatMessage('common.cancel'), onPress: onCancel }}
    >
      {prompts.map(({ label, isSecret }, index) => (
        <TextField
          key={index}
          label={label}
          isSecret={isSecret}
          autoFocus={index === 0}
          value={answersByIndex[index] ?? ''}
          onChangeText={(answer) => setAnswersByIndex({ ...answersByIndex, [index]: answer })}
          onSubmitEditing={index === prompts.length - 1 ? submitAnswers : undefined}
        />
      ))}
    </PromptLayout>
  );
}
