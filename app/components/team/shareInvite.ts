import type { Invite } from '@pestwatch/contract';
import { shareText } from '../../device/share';
import i18n from '../../locales';
import { formatInstantDay } from '../../locales/dates';
import { useSession } from '../../store/session';
import { toast } from '../controls';

export async function shareInvite({
  code,
  email,
  expiresAt,
}: Invite): Promise<void> {
  const { session } = useSession.getState();
  const outcome = await shareText(
    i18n.t('team:invite.shareText', {
      code,
      email,
      business: session?.me.business?.name,
      server: session?.serverUrl,
      date: formatInstantDay(expiresAt),
    }),
  );
  if (outcome === 'copied') toast(i18n.t('team:invite.copied'));
  if (outcome === 'failed') toast(i18n.t('team:invite.shareFailed'));
}
