import { commonMessages } from './messages/common';
import { unitMessages } from './messages/units';

export const catalog = {
  ...commonMessages,
  ...unitMessages,
};

export type MessageId = keyof typeof catalog;

export type MessageValues = Record<string, string | number>;

export type FormatMessage = (id: MessageId, values?: MessageValues) => string;
