import type { ReactElement } from 'react';
import { LoadingState } from '../../../components/controls';

export default function RedeemInviteScreen(): ReactElement {
  return <LoadingState />;
}
