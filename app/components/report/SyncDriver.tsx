import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { jobConnection } from '../../api/jobConnection';
import { openScreen } from '../../store/navigationRef';
import { useJobQueue } from '../../store/jobQueue';
import { useSession } from '../../store/session';

/** Drains the member's queue on launch, on foreground and on reconnect. */
export default function SyncDriver(): null {
  const queue = useJobQueue();
  const memberToken = useSession(
    ({ session }) => session?.me.business && session.token,
  );

  useEffect(() => {
    if (!memberToken) return;
    const { sender } = queue;
    sender.setOnline(onlineManager.isOnline());
    sender.connect(jobConnection());
    const stops = [
      onlineManager.subscribe(online => sender.setOnline(online)),
      // Leaving the app counts too: it is the last chance to send what was just typed.
      focusManager.subscribe(() => sender.wake()),
      () => sender.connect(null),
    ];

    const jobId = queue.interruptedForm();
    if (jobId) openScreen('ReportForm', { jobId });
    return () => stops.forEach(stop => stop());
  }, [queue, memberToken]);

  return null;
}
