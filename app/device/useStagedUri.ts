import { useEffect, useState } from 'react';
import { stagedUri } from './stagedFiles';

/** Undefined while the file is being found, and when it is gone. */
export function useStagedUri(name: string | undefined): string | undefined {
  const [found, setFound] = useState<{ name: string; uri: string }>();

  useEffect(() => {
    if (name === undefined) return;
    let current = true;
    stagedUri(name).then(
      uri => current && setFound({ name, uri }),
      () => current && setFound(undefined),
    );
    return () => {
      current = false;
    };
  }, [name]);

  return found?.name === name ? found?.uri : undefined;
}
