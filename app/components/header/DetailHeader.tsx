import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from '../controls';
import WordsAndPill from '../controls/WordsAndPill';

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
          <WordsAndPill pill={status}>
            <Text role="heading" numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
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
