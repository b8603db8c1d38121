import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServerImage } from '../../api/images';
import { useTheme } from '../../theme';
import Icon from './Icon';
import Spinner from './Spinner';

interface Props {
  /** A path on the server. */
  url: string;
  /** Without one the picture is decoration. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  resizeMode?: ImageResizeMode;
  /** Fills what a contained picture leaves free. */
  backdrop?: string;
  /** Shown until the picture is there, and if it fails. */
  fallback?: ReactNode;
}

export default function ServerImage({
  url,
  label,
  style,
  resizeMode = 'cover',
  backdrop,
  fallback,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: uri, isError } = useServerImage(url);
  const access = label
    ? {
        accessible: true,
        role: 'img' as const,
        'aria-label': isError
          ? t('labelled', { label, value: t('imageFailed') })
          : label,
      }
    : { 'aria-hidden': true };
  const waiting = isError ? (
    <Icon name="image" size={20} tone="muted" />
  ) : (
    <Spinner color={colors.muted} />
  );

  return (
    <View {...access} style={[styles.frame, style]}>
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode={resizeMode}
          style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
        />
      ) : (
        (fallback ?? waiting)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
