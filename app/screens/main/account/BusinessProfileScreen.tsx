import type { ReactElement } from 'react';
import { LoadingState } from '../../../components/controls';

export default function BusinessProfileScreen(): ReactElement {
  return <LoadingState />;
}
