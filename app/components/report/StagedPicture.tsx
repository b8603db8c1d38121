import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStagedUri } from '../../device/useStagedUri';

interface Props {
  storedName: string;
}

export default function StagedPicture({
  storedName,
}: Props): ReactElement | null {
  const uri = useStagedUri(storedName);
  if (!uri) return null;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}
