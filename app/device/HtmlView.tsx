import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from './types';

// The web view opens unlisted origins in the system browser. So list all, and refuse them in the handler.
const EVERY_ORIGIN = ['*'];

export default function HtmlView({
  html,
  label,
  onMessage,
  ref,
}: HtmlViewProps): ReactElement {
  const webView = useRef<WebView>(null);
  // The OS ends a web view's process under memory pressure, which leaves it blank.
  const [restarts, setRestarts] = useState(0);
  const restart = (): void => setRestarts(count => count + 1);

  useImperativeHandle(
    ref,
    () => ({ post: data => webView.current?.postMessage(data) }),
    [],
  );

  return (
    <WebView
      key={restarts}
      ref={webView}
      source={{ html }}
      aria-label={label}
      onMessage={event => onMessage(event.nativeEvent.data)}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      allowsLinkPreview={false}
      setBuiltInZoomControls={false}
      scrollEnabled={false}
      nestedScrollEnabled
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'transparent' },
});
