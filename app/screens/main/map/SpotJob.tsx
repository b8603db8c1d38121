import type { ReactElement } from 'react';
import { useJob } from '../../../api/jobs';
import { QueryView } from '../../../components/controls';
import JobCard from '../../../components/job/JobCard';

export default function SpotJob({ jobId }: { jobId: string }): ReactElement {
  return (
    <QueryView query={useJob(jobId)}>{job => <JobCard job={job} />}</QueryView>
  );
}
