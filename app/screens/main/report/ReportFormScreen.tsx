import type { ReactElement } from 'react';
import { LoadingState } from '../../../components/controls';

export default function ReportFormScreen(): ReactElement {
  return <LoadingState />;
}
