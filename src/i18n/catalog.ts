import { commonMessages } from './messages/common';
import { serviceErrorKindMessages } from './messages/service-error-kinds';
import { serviceErrorReasonMessages } from './messages/service-error-reasons';
import { serviceStateMessages } from './messages/service-state';
import { shellMessages } from './messages/shell';
import { unitMessages } from './messages/units';

export const catalog = {
  ...commonMessages,
  ...serviceErrorKindMessages,
  ...serviceErrorReasonMessages,
  ...serviceStateMessages,
  ...shellMessages,
  ...unitMessages,
};

export type MessageId = keyof typeof catalog;

export type MessageValues = Record<string, string | number>;

export type FormatMessage = (id: MessageId, values?: MessageValues) => string;
