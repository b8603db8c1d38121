import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from '../controls';
import WordsAndPill from '../controls/WordsAndPill';

/** Limits large text here, since a header does not scroll away. */
const MOST_SCALE = 1.3;

interface Props {
  title: string;
  subtitle?: string;
  avatar?: ReactNode;
  status?: ReactNode;
}

/** Rendered anywhere in a pushed screen, this takes the place of its header's title. */
export default function DetailHeader({
  title,
  subtitle,
  avatar,
  status,
}: Props): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <View style={styles.row}>
          {avatar}
          <WordsAndPill
            pill={status}
            below={
              !!subtitle && (
                <Text
                  variant="caption"
                  tone="muted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MOST_SCALE}
                >
                  {subtitle}
                </Text>
              )
            }
          >
            <Text
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MOST_SCALE}
            >
              {title}
            </Text>
          </WordsAndPill>
        </View>
      ),
    });
    return () => navigation.setOptions({ headerTitle: undefined });
  }, [navigation, title, subtitle, avatar, status]);
  return null;
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    paddingVertical: space.inner,
    paddingRight: space.inner,
  },
});
