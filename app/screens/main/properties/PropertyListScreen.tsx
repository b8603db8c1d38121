import type { ReactElement } from 'react';
import { LoadingState } from '../../../components/controls';

export default function PropertyListScreen(): ReactElement {
  return <LoadingState />;
}
