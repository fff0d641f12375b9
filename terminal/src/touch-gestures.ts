import type { Terminal } from '@xterm/xterm';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

const LONG_PRESS_DELAY_MS = 400;
const DRAG_THRESHOLD_PX = 8;

/** Offsets of cells, counted row by row from the start of the buffer. `end` is exclusive. */
interface CellRange {
  start: number;
  end: number;
}

type Gesture = { kind: 'press' | 'scroll'; y: number } | { kind: 'select'; anchor: CellRange };

function getCellOffset({ cols, rows, buffer }: Terminal, screen: HTMLElement, touch: Touch): number {
  const { left, top, width, height } = screen.getBoundingClientRect();
  const column = clamp(Math.floor(((touch.clientX - left) / width) * cols), 0, cols - 1);
  const row = clamp(Math.floor(((touch.clientY - top) / height) * rows), 0, rows - 1);
  return (buffer.active.viewportY + row) * cols + column;
}

function isBlankCell({ cols, buffer }: Terminal, offset: number): boolean {
  const cell = buffer.active.getLine(Math.floor(offset / cols))?.getCell(offset % cols);
  // The second cell of a wide character is empty and has width 0.
  return cell === undefined || (cell.getWidth() > 0 && cell.getChars().trim() === '');
}

function findWord(terminal: Terminal, offset: number): CellRange {
  const cellCount = terminal.buffer.active.length * terminal.cols;
  const word = { start: offset, end: offset + 1 };
  while (word.start > 0 && !isBlankCell(terminal, word.start - 1)) {
    word.start -= 1;
  }
  while (word.end < cellCount && !isBlankCell(terminal, word.end)) {
    word.end += 1;
  }
  return word;
}

function selectCells(terminal: Terminal, { start, end }: CellRange): void {
  terminal.select(start % terminal.cols, Math.floor(start / terminal.cols), end - start);
}

function scrollLines(terminal: Terminal, screen: HTMLElement, lineCount: number, { clientX, clientY }: Touch): void {
  if (terminal.buffer.active.type === 'normal') {
    terminal.scrollLines(lineCount);
    return;
  }
  // For a full-screen program, xterm.js turns each wheel event into a mouse report or an arrow key.
  const wheel = { deltaY: Math.sign(lineCount), deltaMode: WheelEvent.DOM_DELTA_LINE, clientX, clientY, bubbles: true };
  range(Math.abs(lineCount)).forEach(() => screen.dispatchEvent(new WheelEvent('wheel', wheel)));
}

/** xterm.js handles only a mouse. This makes a drag scroll, and a long press select a word that a drag extends. */
export function enableTouchGestures(terminal: Terminal, screen: HTMLElement): void {
  let gesture: Gesture = { kind: 'press', y: 0 };
  let longPressTimer: number | undefined;

  function startGesture(touch: Touch): void {
    gesture = { kind: 'press', y: touch.clientY };
    clearTimeout(longPressTimer);
    longPressTimer = window.setTimeout(() => {
      gesture = { kind: 'select', anchor: findWord(terminal, getCellOffset(terminal, screen, touch)) };
      selectCells(terminal, gesture.anchor);
    }, LONG_PRESS_DELAY_MS);
  }

  function continueGesture(touch: Touch): void {
    if (gesture.kind === 'select') {
      const { start, end } = gesture.anchor;
      const offset = getCellOffset(terminal, screen, touch);
      selectCells(terminal, { start: Math.min(start, offset), end: Math.max(end, offset + 1) });
    } else if (gesture.kind === 'scroll' || Math.abs(gesture.y - touch.clientY) > DRAG_THRESHOLD_PX) {
      clearTimeout(longPressTimer);
      const lineHeightPx = screen.clientHeight / terminal.rows;
      const lineCount = Math.trunc((gesture.y - touch.clientY) / lineHeightPx);
      gesture = { kind: 'scroll', y: gesture.y - lineCount * lineHeightPx };
      scrollLines(terminal, screen, lineCount, touch);
    }
  }

  function endGesture(event: TouchEvent): void {
    clearTimeout(longPressTimer);
    // Only a tap may become a click, which clears the selection and opens the keyboard.
    if (gesture.kind !== 'press' && event.cancelable) {
      event.preventDefault();
    }
  }

  screen.addEventListener('touchstart', ({ touches }) => touches[0] && startGesture(touches[0]));
  screen.addEventListener('touchmove', ({ touches }) => touches[0] && continueGesture(touches[0]));
  screen.addEventListener('touchend', endGesture);
  screen.addEventListener('touchcancel', endGesture);
}
