import i18n from '../../locales';
import { confirm } from '../controls';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('report:standing.discardTitle'),
    message: i18n.t('report:standing.discardMessage'),
    confirmLabel: i18n.t('report:standing.discard'),
    danger: true,
  });
}
