import type { JobStatus, Severity } from '@pestwatch/contract';
import type { Tone } from '../../theme';

export const STATUS_TONES: Record<JobStatus, Tone> = {
  draft: 'warning',
  published: 'accent',
  archived: 'muted',
  hidden: 'danger',
};

export const SEVERITY_TONES: Record<Severity, Tone> = {
  // Green would read as good news.
  low: 'info',
  medium: 'warning',
  high: 'danger',
};
