import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, TOUCH, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../controls';

export default function PushedHeader({
  navigation,
  options,
  back,
}: NativeStackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { title = '', headerTitle, headerRight } = options;
  const action = headerRight?.({ canGoBack: !!back });

  return (
    <View style={{ paddingTop: top, backgroundColor: colors.card }}>
      <View style={styles.row}>
        <View style={styles.side}>
          {back && (
            <Touchable
              aria-label={t('back')}
              onPress={() => navigation.goBack()}
              style={styles.back}
            >
              <View style={[styles.disc, { backgroundColor: colors.page }]}>
                <Icon name="chevron-left" size={14} />
              </View>
            </Touchable>
          )}
        </View>
        {typeof headerTitle === 'function' ? (
          <>
            {headerTitle({ children: title })}
            {action}
          </>
        ) : (
          <>
            <Text
              role="heading"
              variant="title"
              center
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Text>
            <View style={styles.side}>{action}</View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  side: { minWidth: TOUCH },
  back: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
});
