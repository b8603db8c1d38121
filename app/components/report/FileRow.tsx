import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useJobQueue } from '../../store/jobQueue';
import type { StagedAttachment } from '../../sync/syncStatus';
import { radius, space, useTheme, type Tone } from '../../theme';
import {
  confirm,
  FieldError,
  Icon,
  IconButton,
  ProgressBar,
  Text,
  Touchable,
} from '../controls';

type State = StagedAttachment['state'] | 'sent';

const TONES: Record<Exclude<State, 'refused'>, Tone> = {
  sent: 'accent',
  waiting: 'muted',
  sending: 'muted',
  failed: 'warning',
};

interface Props {
  jobId: string;
  file: { id: string; name: string; mime: string };
  state: State;
  progress?: number;
  message?: string;
  /** Drawn over the icon, which still shows if the picture cannot. */
  picture?: ReactNode;
  openable?: boolean;
}

export default function FileRow({
  jobId,
  file: { id, name, mime },
  state,
  progress = 0,
  message,
  picture,
  openable = true,
}: Props): ReactElement {
  const { t } = useTranslation('report');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const queue = useJobQueue();

  const open = (): void =>
    navigation.navigate('AttachmentViewer', { jobId, attachmentId: id });

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('files.removeTitle'),
      message: t('files.removeMessage', { name }),
      confirmLabel: t('files.removeConfirm'),
      danger: true,
    });
    if (sure) queue.detach(jobId, id);
  }

  return (
    <View style={[styles.row, { backgroundColor: colors.card }]}>
      <Touchable
        aria-label={t('files.open', { name })}
        onPress={openable ? open : undefined}
        style={[styles.thumbnail, { backgroundColor: colors.page }]}
      >
        <Icon
          name={mime === 'application/pdf' ? 'file-pdf' : 'image'}
          size={20}
          tone="muted"
        />
        {picture}
      </Touchable>
      <View style={styles.words}>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {state === 'refused' ? (
          <FieldError message={t('files.state.refused', { message })} />
        ) : (
          <Text variant="caption" tone={TONES[state]}>
            {t(`files.state.${state}`, { message })}
          </Text>
        )}
        {state === 'sending' && <ProgressBar value={progress} label={name} />}
      </View>
      {(state === 'failed' || state === 'refused') && (
        <IconButton
          icon="rotate-right"
          tone="accent"
          label={t('files.retry', { name })}
          onPress={() => queue.retry(jobId, id)}
        />
      )}
      <IconButton
        icon="trash-can"
        tone="muted"
        label={t('files.remove', { name })}
        onPress={remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.inner,
    paddingVertical: space.inner,
    borderRadius: radius.row,
  },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  words: { flex: 1, gap: 2, paddingLeft: space.gutter },
});
