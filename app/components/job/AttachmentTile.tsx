import type { Attachment } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon, oncePerTap, ServerImage, Text } from '../controls';

interface Props {
  file: Attachment;
}

export default function AttachmentTile({ file }: Props): ReactElement {
  const { t } = useTranslation('jobs');
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('detail.openFile', { name: file.name })}
      onPress={oncePerTap(() =>
        navigation.navigate('AttachmentViewer', {
          jobId: file.jobId,
          attachmentId: file.id,
        }),
      )}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: colors.card },
        pressed && styles.pressed,
      ]}
    >
      {file.thumbnailUrl ? (
        <ServerImage url={file.thumbnailUrl} style={styles.fill} />
      ) : (
        <View style={[styles.fill, styles.document]}>
          <Icon name="file-pdf" size={28} tone="danger" />
          <Text variant="caption" center numberOfLines={2}>
            {file.name}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.7 },
  fill: { width: '100%', height: '100%' },
  document: {
    justifyContent: 'center',
    gap: space.inner,
    padding: space.inner,
  },
});
