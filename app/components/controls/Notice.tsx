import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH, useTheme } from '../../theme';
import Button, { type ButtonProps } from './Button';
import Icon from './Icon';
import Text from './Text';
import { RevealContext } from './useReveal';

const ICONS = {
  info: 'circle-info',
  accent: 'circle-check',
  warning: 'triangle-exclamation',
  danger: 'circle-exclamation',
} as const;
const LONGEST_LABEL_BESIDE = 8;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: string;
  action?: ButtonProps;
  /** Scrolls into view with each new message. A danger does unless told not to. */
  reveal?: boolean;
}

export default function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  reveal = tone === 'danger',
}: Props): ReactElement {
  const { colors } = useTheme();
  const beside = !!action && action.label.length <= LONGEST_LABEL_BESIDE;
  const view = useRef<View>(null);
  const bringIntoView = useContext(RevealContext);
  const onMessage = useEffectEvent(() => {
    if (reveal && view.current) bringIntoView?.(view.current, space.gutter);
  });
  useEffect(() => onMessage(), [message]);

  return (
    <View
      ref={view}
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { borderColor: colors[tone] }]}
    >
      <View style={styles.row}>
        <Icon name={icon ?? ICONS[tone]} tone={tone} />
        <View style={styles.words}>
          {!!title && <Text>{title}</Text>}
          <Text variant="caption">{message}</Text>
        </View>
        {beside && <Button variant="link" {...action} style={styles.beside} />}
      </View>
      {action && !beside && (
        <Button variant="link" {...action} style={styles.below} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: radius.row },
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gutter,
  },
  words: { flex: 1, paddingVertical: 10 },
  beside: { marginRight: -space.gutter },
  below: { alignSelf: 'flex-start', marginLeft: 28, marginTop: -space.gutter },
});
