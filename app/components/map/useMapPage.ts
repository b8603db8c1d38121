import type { TileInfo } from '@pestwatch/contract';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { loadTile } from '../../api/tiles';
import type { HtmlViewHandle } from '../../device/types';
import type { FromPage, ToPage } from './messages';

type PageEvent = Exclude<FromPage, { kind: 'ready' | 'tileWanted' }>;

interface MapPage {
  view: RefObject<HtmlViewHandle | null>;
  receive: (data: string) => void;
  /** Changes each time the page starts, so that effects that depend on it tell a new page everything. */
  send: (message: ToPage) => void;
  /** The last tile could be had neither from the server nor from this device. */
  tileMissing: boolean;
}

/** The app's end of the line to the map page. It answers the page's requests for tiles itself. */
export function useMapPage(
  tiles: TileInfo | undefined,
  onEvent: (event: PageEvent) => void,
): MapPage {
  const view = useRef<HtmlViewHandle>(null);
  const [starts, setStarts] = useState(0);
  const [tileMissing, setTileMissing] = useState(false);

  const send = useCallback(
    (message: ToPage) => {
      if (starts > 0) view.current?.post(JSON.stringify(message));
    },
    [starts],
  );

  async function receive(data: string): Promise<void> {
    const message: FromPage = JSON.parse(data);
    if (message.kind === 'ready') setStarts(count => count + 1);
    else if (message.kind !== 'tileWanted') onEvent(message);
    else {
      const base64 = tiles ? await loadTile(tiles, message.tile) : null;
      setTileMissing(base64 === null);
      send({ kind: 'tile', request: message.request, base64 });
    }
  }

  return { view, receive: data => void receive(data), send, tileMissing };
}
