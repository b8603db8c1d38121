import { useCatalogue } from '../../api/catalogue';
import type { PestName } from '../../alerts/describeAlert';

/** "Not identified" and "Other" mean nothing as a headline, so there the type names the pest. */
export default function usePestName(): PestName {
  const { typeName, speciesName } = useCatalogue();
  return ({ type, species }) =>
    species === 'not-identified' || species === 'other'
      ? typeName(type)
      : speciesName(type, species);
}
