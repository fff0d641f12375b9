import pageAssetId from '@media-control/terminal/page.html';
import { Asset } from 'expo-asset';
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import type { TerminalView, TerminalViewProps } from '@/platform/terminal-view/terminal-view';

/** Defines the object that react-native-webview gives a page. It precedes the page's content security policy. */
const HOST_SCRIPT = '<script>ReactNativeWebView = { postMessage: (json) => parent.postMessage(json) };</script>';

function IframeTerminalView({ ref, html, onMessage }: TerminalViewProps & { html: string }): ReactNode {
  const { formatMessage } = useI18n();
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({ postMessage: (json) => iframeRef.current?.contentWindow?.postMessage(json) }), []);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === iframeRef.current?.contentWindow) {
        onMessage(data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={formatMessage('terminal.title')}
      srcDoc={html}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}

export async function loadIframeTerminalView(): Promise<TerminalView> {
  const response = await fetch(Asset.fromModule(pageAssetId).uri);
  const html = (await response.text()).replace('<head>', `<head>${HOST_SCRIPT}`);
  return (props) => <IframeTerminalView {...props} html={html} />;
}
