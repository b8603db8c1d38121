import type { Alert } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { linkTo } from '../../alerts/alertLink';
import { followLink } from '../../alerts/followLink';
import { describeAlert, distanceWords } from '../../alerts/describeAlert';
import { useCatalogue } from '../../api/catalogue';
import { formatAgo } from '../../locales/dates';
import { StatRow, StatusPill } from '../controls';
import { SEVERITY_TONES } from '../job/jobTones';
import { kindIcon } from './kindIcon';
import usePestName from './usePestName';

export default function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const { typeIcon } = useCatalogue();
  const { title, body } = describeAlert(alert, usePestName());
  const { read, withdrawn } = alert;
  const job = alert.kind === 'infestation' ? alert.job : null;

  const ago = formatAgo(alert.createdAt);
  const unreadTone = job ? SEVERITY_TONES[job.severity] : 'accent';
  const summary =
    alert.kind === 'infestation' && job
      ? t('infestation.summary', {
          suburb: job.suburb,
          ...distanceWords(alert),
        })
      : body;

  return (
    <StatRow
      leadingIcon={
        job ? typeIcon(job.type) : withdrawn ? 'ban' : kindIcon(alert.kind)
      }
      tone={read || withdrawn ? 'muted' : unreadTone}
      caption={read ? ago : `${t('unread')} · ${ago}`}
      value={title}
      detail={withdrawn ? undefined : summary}
      trailing={
        job ? (
          <StatusPill
            label={t(`common:severity.${job.severity}`)}
            tone={SEVERITY_TONES[job.severity]}
          />
        ) : (
          withdrawn && <StatusPill label={t('withdrawn.label')} tone="muted" />
        )
      }
      onPress={() => followLink(linkTo(alert))}
    />
  );
}
