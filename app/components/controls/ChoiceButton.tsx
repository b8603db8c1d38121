import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, TOUCH, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  choice: string | undefined;
  placeholder: string;
  icon?: string;
  invalid: boolean;
  open: boolean;
  onPress: () => void;
}

/** The pill that shows a dropdown's or date field's choice. */
export default function ChoiceButton({
  label,
  choice,
  placeholder,
  icon,
  invalid,
  open,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const value = choice ?? placeholder;
  return (
    <Touchable
      aria-label={t('labelled', { label, value })}
      aria-expanded={open}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: colors.card,
          borderColor: invalid ? colors.danger : colors.outline,
        },
      ]}
    >
      {!!icon && <Icon name={icon} tone="muted" />}
      <Text
        tone={choice ? 'text' : 'muted'}
        numberOfLines={2}
        style={styles.value}
      >
        {value}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={12} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  value: { flex: 1 },
});
