import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import type { InlineDatePickerProps } from './types';

export default function InlineDatePicker({
  mode,
  value,
  onChange,
  label,
  dark,
  minimumDate,
  maximumDate,
}: InlineDatePickerProps): ReactElement {
  return (
    <DatePicker
      mode={mode}
      date={value}
      onDateChange={onChange}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      theme={dark ? 'dark' : 'light'}
      accessibilityLabel={label}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
