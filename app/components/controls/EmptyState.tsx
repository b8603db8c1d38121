import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Avatar from './Avatar';
import Button, { type ButtonProps } from './Button';
import Text from './Text';

interface Props {
  icon: string;
  /** Fills the icon's disc in place of the usual pale green. */
  color?: string;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export default function EmptyState({
  icon,
  color,
  title,
  message,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Avatar icon={icon} color={color} size={56} />
      <View style={styles.words}>
        <Text variant="title" center>
          {title}
        </Text>
        {!!message && (
          <Text variant="caption" tone="muted" center>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Button compact variant="outline" {...action} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.gutter,
    paddingHorizontal: space.block,
    paddingVertical: 24,
  },
  words: { gap: 2, maxWidth: 320 },
  action: { paddingHorizontal: 24 },
});
