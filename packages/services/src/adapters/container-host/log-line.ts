import type { LogLine } from '../../model/container-host';

// Date.parse is specified for three fraction digits, and Docker writes nine.
const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.(\d{1,3})\d*)?(Z|[+-]\d\d:\d\d) ?/;

/** Separates the RFC 3339 prefix that Docker's `timestamps` option adds. */
export function parseLogLine(rawLine: string, source: LogLine['source']): LogLine {
  const match = TIMESTAMP_PATTERN.exec(rawLine);
  if (!match) {
    return { text: rawLine, source };
  }
  const [prefix, dateTime = '', fraction = '', offset = ''] = match;
  return {
    text: rawLine.slice(prefix.length),
    source,
    loggedAtMs: Date.parse(`${dateTime}.${fraction.padEnd(3, '0')}${offset}`),
  };
}
