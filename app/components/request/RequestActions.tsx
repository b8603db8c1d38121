import {
  LIMITS,
  requestChange,
  type InspectionRequest,
  type RequestChange,
  type RequestSide,
  type RequestStatus,
} from '@pestwatch/contract';
import { isAfter } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshAlerts } from '../../api/alerts';
import { ApiError } from '../../api/errors';
import { useMoveRequest } from '../../api/requests';
import { formatVisit } from '../../locales/dates';
import { serverNow } from '../../store/serverClock';
import { space } from '../../theme';
import {
  Button,
  Dialog,
  ErrorNotice,
  Text,
  TextField,
  toast,
} from '../controls';
import VisitTimeField from './VisitTimeField';

interface Props {
  request: InspectionRequest;
  side: RequestSide;
  /** The moves that the reader may make. */
  moves: RequestStatus[];
}

const FINAL_MOVES = ['completed', 'declined', 'cancelled'] as const;

/** A move that is being prepared, with the version that the user saw on starting it. */
interface Intent {
  status: 'accepted' | (typeof FINAL_MOVES)[number];
  baseVersion: number;
}

export default function RequestActions({
  request,
  side,
  moves,
}: Props): ReactElement | null {
  const { t } = useTranslation('requests');
  const move = useMoveRequest(request.id);
  const [intent, setIntent] = useState<Intent>();
  const [scheduledAt, setScheduledAt] = useState<string | null>(null);
  const [note, setNote] = useState('');
  const [problem, setProblem] = useState<string>();
  const refusedTime =
    move.error instanceof ApiError ? move.error.fields.scheduledAt : undefined;
  const { status, version, timeZone, scheduledAt: booked } = request;
  const canAccept = moves.includes('accepted');
  const rescheduling = canAccept && intent?.status === 'accepted';
  const choosingTime = rescheduling || (canAccept && status === 'pending');

  function start(to: Intent['status']): void {
    move.reset();
    setIntent({ status: to, baseVersion: version });
    if (to === 'accepted') setScheduledAt(at => at ?? booked);
  }

  function stop(): void {
    setIntent(undefined);
    setNote('');
    if (rescheduling) setScheduledAt(null);
  }

  function send(change: RequestChange): void {
    move.mutate(change, {
      onSuccess() {
        toast(t('move.sent'));
        stop();
        setScheduledAt(null);
        void refreshAlerts();
      },
      // Close the dialog to show the changed request. The note and time are kept for another try.
      onError(error) {
        if (error instanceof ApiError && error.status === 409)
          setIntent(undefined);
      },
    });
  }

  function accept(): void {
    const change = requestChange.safeParse({
      status: 'accepted',
      baseVersion: version,
      ...(rescheduling && { ...intent, note }),
      scheduledAt,
    });
    setProblem(change.error?.issues[0]?.message);
    if (change.success) send(change.data);
  }

  const noteField = (
    <TextField
      label={t('move.note')}
      multiline
      maxLength={LIMITS.reasonChars}
      value={note}
      onChangeText={setNote}
    />
  );
  const failure = <ErrorNotice error={refusedTime ? null : move.error} />;
  const ending = intent?.status === 'accepted' ? undefined : intent?.status;
  const wordsOf = (to: (typeof FINAL_MOVES)[number]) =>
    to === 'cancelled' && side === 'business' ? 'visitCancelled' : to;

  if (moves.length === 0 && !move.error && !ending) return null;
  return (
    <View style={styles.actions}>
      {!ending && failure}
      {choosingTime && (
        <>
          <VisitTimeField
            request={request}
            value={scheduledAt}
            error={problem ?? refusedTime}
            onChange={at => {
              setScheduledAt(at);
              setProblem(undefined);
              move.reset();
            }}
          />
          {rescheduling && noteField}
          <Button
            label={t(rescheduling ? 'move.saveTime' : 'move.accept')}
            busy={move.isPending && !ending}
            onPress={accept}
          />
        </>
      )}
      {canAccept && status === 'accepted' && (
        <Button
          variant="outline"
          label={t(rescheduling ? 'move.keepTime' : 'move.changeTime')}
          disabled={move.isPending}
          onPress={rescheduling ? stop : () => start('accepted')}
        />
      )}
      {FINAL_MOVES.filter(to => !rescheduling && moves.includes(to)).map(to => (
        <Button
          key={to}
          variant="outline"
          label={t(`move.${wordsOf(to)}.action`)}
          disabled={move.isPending}
          onPress={() => start(to)}
        />
      ))}
      {!!intent && !!ending && (
        <Dialog
          visible
          title={t(`move.${wordsOf(ending)}.title`)}
          // A stray tap beside the dialog must not lose the note.
          onDismiss={() => note || stop()}
          actions={[
            { label: t('move.back'), onPress: stop },
            {
              label: t(`move.${wordsOf(ending)}.action`),
              variant: ending === 'completed' ? 'primary' : 'danger',
              busy: move.isPending,
              onPress: () =>
                send({ ...intent, ...(ending !== 'completed' && { note }) }),
            },
          ]}
        >
          {ending === 'completed' &&
            !!booked &&
            isAfter(booked, serverNow()) && (
              <Text center tone="warning">
                {t('move.early', { when: formatVisit(booked, timeZone) })}
              </Text>
            )}
          <Text center tone="muted">
            {t(`move.${wordsOf(ending)}.message`)}
          </Text>
          {ending !== 'completed' && noteField}
          {failure}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.inner },
});
