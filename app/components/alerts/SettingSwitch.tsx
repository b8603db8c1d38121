import {
  withDefaultSettings,
  type AlertKind,
  type NotificationSettings,
} from '@pestwatch/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveProfile } from '../../api/account';
import { useMe } from '../../store/session';
import { ErrorNotice, StatRow, Switch } from '../controls';
import { kindIcon } from './kindIcon';

interface Props {
  kind: AlertKind;
  setting: keyof NotificationSettings;
  /** What a screen reader calls the switch, where the kind's name is not enough. */
  label?: string;
}

/** Sends its own setting alone, so that it cannot undo another device's change. */
export default function SettingSwitch({
  kind,
  setting,
  label,
}: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const saved = withDefaultSettings(useMe().user.notificationSettings);
  const save = useMutation({
    mutationFn: (on: boolean) =>
      saveProfile({ notificationSettings: { [setting]: on } }),
    // Quick taps are sent one after another, so the last one wins.
    scope: { id: 'notificationSettings' },
  });
  const on = save.isPending ? save.variables : saved[setting];
  const name = t(`settings.${kind}`);

  return (
    <>
      <StatRow
        leadingIcon={kindIcon(kind)}
        value={name}
        tone={on ? 'accent' : 'muted'}
        control={
          <Switch
            label={label ?? name}
            value={on}
            onChange={next => save.mutate(next)}
          />
        }
      />
      {save.isError && (
        <ErrorNotice
          error={save.error}
          onRetry={() => save.mutate(save.variables)}
        />
      )}
    </>
  );
}
