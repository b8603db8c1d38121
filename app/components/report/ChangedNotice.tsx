import type { Job } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { storedJobIn } from '../../api/jobTransport';
import { localJobOf } from '../../sync/localJob';
import { unseenChanges } from '../../sync/serverCopy';
import { Notice } from '../controls';
import { usePartWords } from './usePartWords';

interface Props {
  title: string;
  /** A publish or an archive that was refused as stale, with the job that it named. */
  move: { error: unknown; variables: Job | undefined };
}

export default function ChangedNotice({
  title,
  move,
}: Props): ReactElement | null {
  const { t } = useTranslation('report');
  const { describeChanges } = usePartWords();
  const seen = move.variables;
  const stored = storedJobIn(move.error);
  if (!seen || !stored) return null;
  const changes = unseenChanges(
    localJobOf(seen.id, seen.createdAt, seen),
    stored,
  );
  return (
    <Notice
      reveal
      tone="warning"
      title={title}
      message={
        changes ? describeChanges(changes, stored) : t('changed.unnamed')
      }
    />
  );
}
