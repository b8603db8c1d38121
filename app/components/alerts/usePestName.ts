import { pestName } from '@pestwatch/contract';
import type { PestName } from '../../alerts/describeAlert';
import { useCatalogue } from '../../api/catalogue';
import { sentence } from '../../locales';

export default function usePestName(): PestName {
  const { catalogue } = useCatalogue();
  return pest => sentence(pestName(catalogue, pest));
}
