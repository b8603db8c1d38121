import type { HistoryEntry } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sentence } from '../../locales';
import { formatInstant } from '../../locales/dates';
import { radius, space, useTheme } from '../../theme';
import { Avatar, Text } from '../controls';
import { useChangeWords } from './useChangeWords';

export default function HistoryCard({
  entry,
}: {
  entry: HistoryEntry;
}): ReactElement {
  const { t } = useTranslation('records');
  const { colors } = useTheme();
  const wordsOf = useChangeWords();
  const { userId, userName, changedAt, changes } = entry;

  return (
    <View
      role="article"
      style={[styles.card, { borderColor: colors.hairline }]}
    >
      <View style={styles.author}>
        <Avatar
          size={36}
          {...(userId ? { name: userName } : { icon: 'user' })}
        />
        <View style={styles.grow}>
          <Text>{userId ? userName : sentence(userName)}</Text>
          <Text variant="caption" tone="muted">
            {formatInstant(changedAt)}
          </Text>
        </View>
      </View>
      {changes.map(wordsOf).map(({ title, values }, index) => (
        <View
          key={index}
          style={[styles.change, { backgroundColor: colors.card }]}
        >
          {values ? (
            <>
              <Text variant="caption" tone="muted">
                {title}
              </Text>
              <Text>{values.now ?? t('history.cleared')}</Text>
              {values.was !== null && (
                <Text selectable variant="caption" tone="muted">
                  {t('history.was', { value: values.was })}
                </Text>
              )}
            </>
          ) : (
            <Text>{title}</Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radius.block,
    padding: space.inner,
    gap: space.inner,
  },
  author: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 4 },
  grow: { flex: 1 },
  change: {
    borderRadius: radius.row,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
  },
});
