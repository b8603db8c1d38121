import type { ReactElement } from 'react';
import { LoadingState } from '../../../components/controls';

export default function CloseBusinessScreen(): ReactElement {
  return <LoadingState />;
}
