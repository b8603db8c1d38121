import type { JobStatus, Severity } from '@pestwatch/contract';
import type { Tone } from '../../theme';

export const STATUS_TONES: Record<JobStatus, Tone> = {
  draft: 'warning',
  published: 'accent',
  archived: 'muted',
  hidden: 'danger',
};

export const SEVERITY_TONES: Record<Severity, Tone> = {
  low: 'accent',
  medium: 'warning',
  high: 'danger',
};
