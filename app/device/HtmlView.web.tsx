import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { HtmlViewProps } from './types';

// Gives the page the web view's way to send, and keeps its links from leading away.
const BRIDGE = `<script>
window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };
addEventListener('click', event => event.target.closest('a') && event.preventDefault(), true);
</script>`;

export default function HtmlView({
  html,
  label,
  onMessage,
  ref,
}: HtmlViewProps): ReactElement {
  const iframe = useRef<HTMLIFrameElement>(null);
  const page = useMemo(() => BRIDGE + html, [html]);

  // A sandboxed page has no origin to name.
  useImperativeHandle(
    ref,
    () => ({
      post: data => iframe.current?.contentWindow?.postMessage(data, '*'),
    }),
    [],
  );

  useEffect(() => {
    function receive({ source, data }: MessageEvent<unknown>): void {
      if (source === iframe.current?.contentWindow && typeof data === 'string')
        onMessage(data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={iframe}
      title={label}
      srcDoc={page}
      sandbox="allow-scripts"
      style={frame}
    />
  );
}

const frame: CSSProperties = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 0,
};
