import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../components/controls';
import { radius, space, useTheme } from '../../../theme';

/** The most of the map's height that the panel takes. */
export const SHEET_SHARE = 0.55;

interface Props {
  title: string;
  onClose: () => void;
  /** A list, which scrolls itself. */
  children: ReactNode;
}

/** A panel over the foot of the map. */
export default function MapSheet({
  title,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.sheet,
        { backgroundColor: colors.page, borderColor: colors.hairline },
      ]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="xmark" label={t('close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: `${SHEET_SHARE * 100}%`,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.block,
    borderTopRightRadius: radius.block,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.block,
    paddingRight: 4,
  },
  title: { flex: 1 },
});
