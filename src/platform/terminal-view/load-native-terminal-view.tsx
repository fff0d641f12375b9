import pageAssetId from '@media-control/terminal/page.html';
import { invariant } from 'es-toolkit/util/invariant';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { TerminalView, TerminalViewProps } from './terminal-view';

/** The address of a page that is loaded from a string. */
const PAGE_URL = 'about:blank';

function NativeTerminalView({ ref, html, onMessage }: TerminalViewProps & { html: string }): ReactNode {
  const webViewRef = useRef<WebView<object>>(null);
  // The system may end a web view's process. Android cannot reuse such a view, so a new key replaces it.
  const [processCount, setProcessCount] = useState(1);
  const replaceWebView = (): void => setProcessCount((count) => count + 1);

  useImperativeHandle(ref, () => ({ postMessage: (json) => webViewRef.current?.postMessage(json) }), []);

  return (
    <WebView<object>
      key={processCount}
      ref={webViewRef}
      source={{ html }}
      // The library opens a URL outside this list in the browser, without asking onShouldStartLoadWithRequest.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      style={{ backgroundColor: 'transparent' }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
    />
  );
}

/** The page is passed as a string, so that the web view needs no access to files. */
export async function loadNativeTerminalView(): Promise<TerminalView> {
  const { localUri } = await Asset.fromModule(pageAssetId).downloadAsync();
  invariant(localUri, 'The terminal page asset has no localUri');
  const html = await new File(localUri).text();
  return (props) => <NativeTerminalView {...props} html={html} />;
}
