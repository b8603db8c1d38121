import i18n from '../../locales';

/** Null is the contract's "new": there is no last month to compare with. */
export function growthLabel(percent: number | null): string {
  if (percent === null) return i18n.t('jobs:growthNew');
  const whole = Math.round(Math.abs(percent));
  if (whole === 0) return '0%';
  return `${percent > 0 ? '+' : '−'}${whole}%`;
}
