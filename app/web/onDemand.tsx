import { useEffect, useState, type ComponentType } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ApiError } from '../api/errors';
import { ErrorState, LoadingState } from '../components/controls';
import { roleOf, useSession, type Role } from '../store/session';
import type { Chunk } from './build/chunks.mts';

const CHUNKS_OF: Record<Role, Chunk[]> = {
  resident: ['common'],
  editor: ['common', 'editor'],
  owner: ['common', 'business'],
  inspector: ['common', 'business'],
};

type Props = { style?: StyleProp<ViewStyle> };

const modules: { chunk: Chunk; load: () => Promise<void> }[] = [];

const loadChunks = (chunks: Chunk[]): Promise<unknown> =>
  Promise.all(
    modules
      .filter(({ chunk }) => chunks.includes(chunk))
      .map(({ load }) => load()),
  );

/** All of a role's screens load together, so that losing the signal later cuts none off. */
async function loadWithRole(chunk: Chunk): Promise<void> {
  const me = useSession.getState().session?.me;
  await loadChunks([chunk, ...(me ? CHUNKS_OF[roleOf(me)] : [])]);
  // No screen waits for the map's code. If this fails, a map shows the error.
  loadChunks(['map']).catch(() => undefined);
}

/**
 * Stands in for a component until its code is loaded: see build/chunks.mts.
 * React.lazy would show a spinner even for code that is already there.
 */
export function onDemand(
  chunk: Chunk,
  importModule: () => Promise<{ default: ComponentType<Props> }>,
  drawsNothing: boolean,
): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;
  modules.push({
    chunk,
    load: async () => void (Loaded = (await importModule()).default),
  });

  return function OnDemand(props) {
    const [state, setState] = useState(Loaded ? 'loaded' : 'loading');
    useEffect(() => {
      if (state !== 'loading') return;
      loadWithRole(chunk).then(
        () => setState('loaded'),
        () => setState('failed'),
      );
    }, [state]);

    if (Loaded && state === 'loaded') return <Loaded {...props} />;
    if (drawsNothing) return null;
    return (
      <View style={[styles.frame, props.style]}>
        {state === 'loading' ? (
          <View testID="loading-code">
            <LoadingState />
          </View>
        ) : (
          // A browser remembers a failed import, and an upgraded server has other files.
          <ErrorState
            error={new ApiError('unreachable')}
            onRetry={() => location.reload()}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
