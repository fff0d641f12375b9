import { type AppMessage, appMessageSchema, type PageMessage } from './protocol';

declare const ReactNativeWebView: { postMessage: (json: string) => void };

type MessageOfType<Type extends AppMessage['type']> = Extract<AppMessage, { type: Type }>;

const appEvents = new EventTarget();

// iOS dispatches a message on window and Android on document. The capture phase receives both.
window.addEventListener(
  'message',
  (event: MessageEvent<string>) => {
    const message = appMessageSchema.parse(JSON.parse(event.data));
    appEvents.dispatchEvent(new CustomEvent(message.type, { detail: message }));
  },
  { capture: true },
);

export function postToApp(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function addAppListener<Type extends AppMessage['type']>(
  type: Type,
  listener: (message: MessageOfType<Type>) => void,
  options?: AddEventListenerOptions,
): void {
  appEvents.addEventListener(type, (event) => listener((event as CustomEvent<MessageOfType<Type>>).detail), options);
}

/** Stays pending once `signal` has aborted, so that an ended connection never takes the next one's message. */
export function waitForAppMessage<Type extends AppMessage['type']>(
  type: Type,
  signal: AbortSignal,
): Promise<MessageOfType<Type>> {
  return new Promise((resolve) => addAppListener(type, resolve, { signal, once: true }));
}
