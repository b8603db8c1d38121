import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './types';
import { newUuid } from './uuid';

export default function PdfView({
  source,
  label,
  onError,
}: PdfViewProps): ReactElement {
  const bytes = 'bytes' in source ? source.bytes : undefined;
  const [copyUri, setCopyUri] = useState<string>();
  const fail = useEffectEvent(onError);

  // The viewer takes a data address too, but then leaves the client's document in its cache.
  useEffect(() => {
    if (!bytes) return;
    const path = `${fs.CachesDirectoryPath}/${newUuid()}.pdf`;
    const written = fs
      .writeFile(path, fromByteArray(new Uint8Array(bytes)), 'base64')
      .then(
        () => setCopyUri(encodeURI(`file://${path}`)),
        () => fail(),
      );
    return () => {
      written.then(() => fs.unlink(path)).catch(() => undefined);
    };
  }, [bytes]);

  const uri = 'uri' in source ? source.uri : copyUri;
  return (
    <View role="document" aria-label={label} style={styles.fill}>
      {uri !== undefined && (
        <Pdf
          source={{ uri }}
          trustAllCerts={false}
          onError={onError}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
