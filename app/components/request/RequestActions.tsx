import {
  requestChange,
  type InspectionRequest,
  type RequestChange,
  type RequestStatus,
} from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../api/errors';
import { useMoveRequest } from '../../api/requests';
import { space } from '../../theme';
import {
  Button,
  confirm,
  DateTimeField,
  ErrorNotice,
  toast,
} from '../controls';
import { suggestedVisit } from './suggestedVisit';

interface Props {
  request: InspectionRequest;
  /** The moves that the reader may make. */
  moves: RequestStatus[];
}

const FINAL_MOVES = ['completed', 'declined', 'cancelled'] as const;

export default function RequestActions({
  request,
  moves,
}: Props): ReactElement | null {
  const { t } = useTranslation('requests');
  const move = useMoveRequest(request.id);
  const [scheduledAt, setScheduledAt] = useState<string | null>(null);
  const [problem, setProblem] = useState<string>();
  const refused =
    move.error instanceof ApiError ? move.error.fields.scheduledAt : undefined;
  const isSending = (status: RequestStatus): boolean =>
    move.isPending && move.variables.status === status;

  const send = (change: RequestChange): void =>
    move.mutate(change, { onSuccess: () => toast(t('move.sent')) });

  const accept = (): void => {
    const change = requestChange.safeParse({ status: 'accepted', scheduledAt });
    setProblem(change.error?.issues[0]?.message);
    if (change.success) send(change.data);
  };

  const finish = async (
    status: (typeof FINAL_MOVES)[number],
  ): Promise<void> => {
    const sure = await confirm({
      title: t(`move.${status}.title`),
      message: t(`move.${status}.message`),
      confirmLabel: t(`move.${status}.action`),
      cancelLabel: t('move.back'),
      danger: status !== 'completed',
    });
    if (sure) send({ status });
  };

  if (moves.length === 0 && !move.error) return null;
  return (
    <View style={styles.actions}>
      <ErrorNotice error={refused ? null : move.error} />
      {moves.includes('accepted') && (
        <>
          <DateTimeField
            label={t('move.when')}
            value={scheduledAt}
            suggested={suggestedVisit(request.preferredDates, new Date())}
            min={new Date()}
            error={problem ?? refused}
            onChange={at => {
              setScheduledAt(at);
              setProblem(undefined);
              move.reset();
            }}
          />
          <Button
            label={t('move.accept')}
            busy={isSending('accepted')}
            disabled={move.isPending}
            onPress={accept}
          />
        </>
      )}
      {FINAL_MOVES.filter(status => moves.includes(status)).map(status => (
        <Button
          key={status}
          variant={status === 'completed' ? 'primary' : 'outline'}
          label={t(`move.${status}.action`)}
          busy={isSending(status)}
          disabled={move.isPending}
          onPress={() => finish(status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.inner },
});
