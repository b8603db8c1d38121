import type { FromPage, MessageOf, ToPage } from '../messages';

declare const ReactNativeWebView: { postMessage(data: string): void };

export function post(message: FromPage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

const handlers: { [Kind in ToPage['kind']]?: (message: never) => void } = {};

export function onMessage<Kind extends ToPage['kind']>(
  kind: Kind,
  handle: (message: MessageOf<Kind>) => void,
): void {
  handlers[kind] = handle;
}

// Android's web view sends to the document and does not bubble, so only capturing hears it.
window.addEventListener(
  'message',
  ({ data }: MessageEvent<unknown>) => {
    // Browser extensions post to frames too.
    if (typeof data !== 'string' || !data.startsWith('{')) return;
    const message: ToPage = JSON.parse(data);
    handlers[message.kind]?.(message as never);
  },
  true,
);
