import { FitAddon } from '@xterm/addon-fit';
import { Unicode11Addon } from '@xterm/addon-unicode11';
import { Terminal } from '@xterm/xterm';
import { noop } from 'es-toolkit/function/noop';
import { invariant } from 'es-toolkit/util/invariant';

import { addAppListener, postToApp } from './app-channel';
import type { Appearance } from './protocol';
import { enableTouchGestures } from './touch-gestures';

const FONT_FAMILY = '"JetBrains Mono", monospace';
const SCROLLBACK_LINE_COUNT = 5_000;

/** Fills `container` with a terminal, which keeps its content from one connection to the next. */
export async function openTerminal(container: HTMLElement): Promise<Terminal> {
  // xterm.js measures a cell when it opens.
  await document.fonts.load(`1em ${FONT_FAMILY}`);

  const terminal = new Terminal({
    allowProposedApi: true,
    fontFamily: FONT_FAMILY,
    minimumContrastRatio: 4.5,
    scrollback: SCROLLBACK_LINE_COUNT,
    // The default handler of a hyperlink in the output opens a window.
    linkHandler: { activate: noop },
  });
  const fitAddon = new FitAddon();
  terminal.loadAddon(fitAddon);
  terminal.loadAddon(new Unicode11Addon());
  terminal.unicode.activeVersion = '11';
  terminal.open(container);

  // A hidden page has no size, and the remote programs must not be resized to that.
  function fitTerminal(): void {
    if (container.clientWidth > 0 && container.clientHeight > 0) {
      fitAddon.fit();
    }
  }

  function applyAppearance({ fontSize, colors, inputLabel, isScreenReaderEnabled }: Appearance): void {
    terminal.options = { fontSize, theme: colors, screenReaderMode: isScreenReaderEnabled };
    terminal.textarea?.setAttribute('aria-label', inputLabel);
    document.documentElement.style.backgroundColor = colors.background ?? '';
    container.style.visibility = 'visible';
    fitTerminal();
  }

  const screen = container.querySelector<HTMLElement>('.xterm-screen');
  invariant(screen, 'xterm.js rendered no .xterm-screen element');
  enableTouchGestures(terminal, screen);
  // Android's keyboards otherwise hold each word back to offer suggestions.
  terminal.textarea?.setAttribute('autocomplete', 'off');
  new ResizeObserver(fitTerminal).observe(container);

  terminal.onSelectionChange(() => postToApp({ type: 'selectionChanged', hasSelection: terminal.hasSelection() }));
  addAppListener('setAppearance', ({ appearance }) => applyAppearance(appearance));
  addAppListener('hideKeyboard', () => terminal.blur());
  addAppListener('selectAll', () => terminal.selectAll());
  addAppListener('copySelection', () => {
    postToApp({ type: 'selectionCopied', text: terminal.getSelection().trimEnd() });
    terminal.clearSelection();
  });
  return terminal;
}
