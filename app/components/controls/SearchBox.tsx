import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import IconButton from './IconButton';
import InputBox, { type InputBoxProps } from './InputBox';
import Spinner from './Spinner';

interface Props extends InputBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  busy?: boolean;
}

export default function SearchBox({
  label,
  busy,
  trailing,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.box}>
        <InputBox
          aria-label={label}
          placeholder={label}
          shape="pill"
          icon="magnifying-glass"
          returnKeyType="search"
          autoCorrect={false}
          {...props}
          trailing={
            <>
              {busy && <Spinner color={colors.muted} />}
              {props.value !== '' && (
                <IconButton
                  icon="xmark"
                  tone="muted"
                  label={t('clear')}
                  onPress={() => props.onChangeText('')}
                />
              )}
            </>
          }
        />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  box: { flex: 1 },
});
