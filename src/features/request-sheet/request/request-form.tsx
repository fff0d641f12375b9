import Split from 'lucide-react-native/icons/split';
import { type ReactNode, useState } from 'react';

import type { Service } from '@/database/schema/services';
import { TargetPickers } from '@/features/routing-rules/target-pickers';
import { useI18n } from '@/i18n/use-i18n';
import { Footnote } from '@/ui/components/lists/footnote';

import { SeasonPicker } from '../season-picker';
import { SubmitFooter } from '../submit-footer';
import { TitleSheet } from '../title-sheet';
import {
  createInitialInput,
  listPermittedTargets,
  planRequest,
  type RequestContext,
  type RequestInput,
} from './request-plan';
import { useCreateRequest } from './use-create-request';

interface RequestFormProps {
  heading: string;
  service: Service;
  context: RequestContext;
  managerPicker: ReactNode;
}

export function RequestForm({ heading, service, context, managerPicker }: RequestFormProps): ReactNode {
  const { formatMessage } = useI18n();
  const [input, setInput] = useState(() => createInitialInput(context));
  const mutation = useCreateRequest(service, context);

  const { title } = context;
  const targets = listPermittedTargets(context);
  const { is4k, seasons, request, submitBlock } = planRequest(context, input);
  const label = formatMessage(`requestSheet.${is4k ? 'request4k' : 'request'}.${title.mediaType}`, {
    count: request?.seasons?.length ?? 0,
  });

  function changeInput(changes: Partial<RequestInput>): void {
    if (mutation.isError) {
      mutation.reset();
    }
    setInput({ ...input, ...changes });
  }

  return (
    <TitleSheet
      heading={heading}
      title={title}
      footer={
        <SubmitFooter
          service={service}
          label={label}
          mutation={mutation}
          variables={request}
          submitBlock={submitBlock}
        />
      }
    >
      {managerPicker}
      {targets.length > 0 && (
        <TargetPickers
          targets={targets}
          choice={input.choice}
          onChange={(choice) => changeInput({ choice, ruleName: undefined })}
        />
      )}
      {input.ruleName !== undefined && (
        <Footnote icon={Split}>{formatMessage('requestSheet.chosenByRule', { name: input.ruleName })}</Footnote>
      )}
      <SeasonPicker
        seasons={seasons}
        excludedSeasonNumbers={input.excludedSeasonNumbers}
        onChange={(excludedSeasonNumbers) => changeInput({ excludedSeasonNumbers })}
      />
    </TitleSheet>
  );
}
