import i18n, { sentence } from '../locales';
import { ApiError } from './errors';

export function errorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('failure.unexpected');
  if (error.kind === 'refused') return sentence(error.message);
  if (error.kind === 'superseded') return i18n.t('failure.superseded');
  return i18n.t(error.timedOut ? 'failure.timedOut' : 'failure.unreachable');
}
