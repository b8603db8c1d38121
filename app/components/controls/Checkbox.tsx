import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH, useTheme } from '../../theme';
import Field from './Field';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string | null;
}

export default function Checkbox({
  label,
  value,
  onChange,
  error,
}: Props): ReactElement {
  const { colors } = useTheme();
  const look = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: error ? colors.danger : colors.outline };
  return (
    <Field error={error}>
      <Touchable
        repeats
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={[styles.box, look]}>
          {value && <Icon name="check" size={12} color={colors.onPrimary} />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    padding: 4,
    borderRadius: radius.tile,
  },
  box: {
    width: 22,
    height: 22,
    borderWidth: 1,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flex: 1 },
});
