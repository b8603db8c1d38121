import type { TileInfo } from '@pestwatch/contract';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { useOnline } from '../../api/online';
import { loadTile } from '../../api/tiles';
import type { HtmlViewHandle } from '../../device/types';
import type { FromPage, ToPage } from './messages';

const REDRAW_AFTER_MS = 5000;

type PageEvent = Exclude<FromPage, { kind: 'ready' | 'tileWanted' }>;

interface MapPage {
  view: RefObject<HtmlViewHandle | null>;
  receive: (data: string) => void;
  /** A new function each time the page loads, so that the effects that use it run again for the new page. */
  send: (message: ToPage) => void;
  /** The last tile could be had neither from the server nor from this device. */
  tileMissing: boolean;
  /** Counts up a few seconds after a tile has failed, to have the map drawn again. */
  redraws: number;
}

/** Exchanges messages with the map page, and answers its requests for tiles. */
export function useMapPage(
  tiles: TileInfo | undefined,
  onEvent: (event: PageEvent) => void,
): MapPage {
  const view = useRef<HtmlViewHandle>(null);
  const [starts, setStarts] = useState(0);
  const [tileMissing, setTileMissing] = useState(false);
  const [hasGaps, setHasGaps] = useState(false);
  const [redraws, setRedraws] = useState(0);
  const online = useOnline();

  useEffect(() => {
    if (!hasGaps || !online) return;
    const timer = setTimeout(() => {
      setHasGaps(false);
      setRedraws(count => count + 1);
    }, REDRAW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [hasGaps, online]);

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
      if (base64 === null) setHasGaps(true);
      send({ kind: 'tile', request: message.request, base64 });
    }
  }

  return {
    view,
    receive: data => void receive(data),
    send,
    tileMissing,
    redraws,
  };
}
