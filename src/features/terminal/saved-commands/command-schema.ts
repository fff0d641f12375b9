import { z } from '@media-control/tree-shaken/zod';

import type { SavedCommand } from '@/database/schema/saved-commands';
import type { FormatMessage } from '@/i18n/catalog';

const MAX_NAME_LENGTH = 60;
const MAX_COMMAND_LENGTH = 1_000;
/** Control and format characters, such as a right-to-left override, would make a command differ from its row. */
const INVISIBLE_CHARACTER_PATTERN = /(?!\n)[\p{Cc}\p{Cf}]/u;

export type CommandFormValues = Pick<SavedCommand, 'name' | 'command'>;

export function createCommandSchema(formatMessage: FormatMessage): z.ZodType<CommandFormValues, CommandFormValues> {
  const text = z.string().trim().min(1, formatMessage('serviceValidation.required'));
  const tooLongMessage = formatMessage('serviceValidation.tooLong');

  return z.object({
    name: text.max(MAX_NAME_LENGTH, tooLongMessage),
    command: text
      .max(MAX_COMMAND_LENGTH, tooLongMessage)
      .refine(
        (command) => !INVISIBLE_CHARACTER_PATTERN.test(command),
        formatMessage('savedCommands.invisibleCharacter'),
      ),
  });
}
