import type { LogLine } from '@media-control/services/model/container-host';
import Anser from 'anser';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import type { ColorName } from '@/ui/theme/themes';

const ESCAPE = String.fromCharCode(0x1b);
const BELL = String.fromCharCode(0x07);
const STYLE_SEQUENCE_PATTERN = new RegExp(`${ESCAPE}\\[[0-?]*m`, 'g');
/** Cursor and erase commands, operating system commands such as links, and character set selections. */
const CONTROL_SEQUENCE_PATTERN = new RegExp(
  `${ESCAPE}(?:\\[[0-?]*[ -/]*[@-ln-~]|\\][^${BELL}${ESCAPE}]*(?:${BELL}|${ESCAPE}\\\\)?|[ -/]+[0-~])`,
  'g',
);

/** The theme's tones replace the terminal's colours, so that text keeps its contrast in every theme. */
const COLORS_BY_ANSI_NAME: Record<string, ColorName> = {
  black: 'textSecondary',
  red: 'danger',
  green: 'success',
  yellow: 'warning',
  blue: 'accent',
  magenta: 'accent',
  cyan: 'accent',
};

export interface LogSpan {
  text: string;
  color: ColorName;
  isBold: boolean;
  isMatch: boolean;
}

/** A progress bar redraws its line after each carriage return, so only the last part is kept. */
function removeControlSequences(text: string): string {
  const lastPart = text.split('\r').findLast((part) => part !== '') ?? '';
  return lastPart.replace(CONTROL_SEQUENCE_PATTERN, '');
}

export function getPlainText(text: string): string {
  return removeControlSequences(text).replace(STYLE_SEQUENCE_PATTERN, '');
}

function parseStyledSpans(text: string): Omit<LogSpan, 'isMatch'>[] {
  const parts = Anser.ansiToJson(removeControlSequences(text), { use_classes: true, remove_empty: true });
  return parts.map(({ content, fg, decorations }) => ({
    text: content,
    color:
      COLORS_BY_ANSI_NAME[fg ? fg.replace(/^ansi-(bright-)?/, '') : ''] ??
      (decorations.includes('dim') ? 'textSecondary' : 'text'),
    isBold: decorations.includes('bold'),
  }));
}

/** Splits a line where its ANSI style changes and where a match of `query` starts or ends. */
export function parseLogSpans(text: string, query = ''): LogSpan[] {
  const styledSpans = parseStyledSpans(text);
  const plainText = styledSpans.map((span) => span.text).join('');
  const matches = query === '' ? [] : [...plainText.matchAll(new RegExp(escapeRegExp(query), 'gi'))];
  const matchBoundaries = matches.flatMap(({ index }) => [index, index + query.length]);
  const spans: LogSpan[] = [];
  let offset = 0;

  for (const span of styledSpans) {
    const spanEnd = offset + span.text.length;
    while (offset < spanEnd) {
      const nextBoundaryIndex = matchBoundaries.findIndex((boundary) => boundary > offset);
      const end = Math.min(spanEnd, matchBoundaries[nextBoundaryIndex] ?? spanEnd);
      // A boundary with an odd index ends a match.
      spans.push({ ...span, text: plainText.slice(offset, end), isMatch: nextBoundaryIndex % 2 === 1 });
      offset = end;
    }
  }
  return spans;
}

const searchTexts = new WeakMap<LogLine, string>();

/** Cached, because a followed log is searched again several times a second. */
function getSearchText(line: LogLine): string {
  const searchText = searchTexts.get(line) ?? getPlainText(line.text).toLowerCase();
  searchTexts.set(line, searchText);
  return searchText;
}

export function searchLines<Line extends LogLine>(lines: Line[], query: string): Line[] {
  const lowerCaseQuery = query.toLowerCase();
  return query === '' ? lines : lines.filter((line) => getSearchText(line).includes(lowerCaseQuery));
}

export function formatLogFile(lines: LogLine[]): string {
  return lines
    .map(({ text, loggedAtMs }) => {
      const prefix = loggedAtMs === undefined ? '' : `${new Date(loggedAtMs).toISOString()} `;
      return `${prefix}${getPlainText(text)}\n`;
    })
    .join('');
}
