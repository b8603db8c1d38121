import type { Job } from './jobs';
import { plainWords } from './jobSearch';

/** Such as `report-2027-03-15-12-smith-st.pdf`. Only ASCII, which every file system and mail program takes. */
export function reportFileName({
  jobDate,
  address,
}: Pick<Job, 'jobDate' | 'address'>): string {
  const place = plainWords(address)
    .filter(word => /^[a-z\d]+$/.test(word))
    .slice(0, 4);
  return `${['report', ...(jobDate ? [jobDate] : []), ...place].join('-')}.pdf`;
}
