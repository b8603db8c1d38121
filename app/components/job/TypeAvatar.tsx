import type { ReactElement } from 'react';
import { useCatalogue } from '../../api/catalogue';
import { Avatar } from '../controls';

interface Props {
  type: string | null;
}

export default function TypeAvatar({ type }: Props): ReactElement {
  const { typeIcon, typeColor } = useCatalogue();
  return <Avatar icon={typeIcon(type)} color={typeColor(type)} />;
}
