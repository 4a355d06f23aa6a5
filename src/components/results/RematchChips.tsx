import { useServices } from '../../services/context';
import {
  getEffectiveQuery,
  type Identification,
} from '../../services/identifications/identification';
import type { Category } from '../../services/search/category';
import { CategoryChips } from '../ui/CategoryChips';

export function RematchChips({ identification }: { identification: Identification }) {
  const { identifications } = useServices();
  const query = getEffectiveQuery(identification);

  function changeCategory(category: Category) {
    if (category === query.category) return;
    identifications.matchAgain(identification.id, { ...query, category });
  }

  return <CategoryChips value={query.category} onChange={changeCategory} />;
}
