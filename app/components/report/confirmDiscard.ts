import i18n from '../../locales';
import { confirm } from '../controls';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('report:sync.discardTitle'),
    message: i18n.t('report:sync.discardMessage'),
    confirmLabel: i18n.t('report:sync.discard'),
    danger: true,
  });
}
