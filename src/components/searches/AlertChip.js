import { areaLabel } from '../../../rules/areas';
import { isSameSearch } from '../../../rules/searches';
import { useRemoveSearch, useSavedSearches, useSaveSearch } from '../../hooks/searches';
import Chip from '../common/Chip';

/** Saves the search on screen, or deletes it if it is saved. */
const AlertChip = ({ area, search }) => {
  const saved = useSavedSearches().data?.find(({ filters }) => isSameSearch(filters, search));
  const saving = useSaveSearch();
  const removal = useRemoveSearch();

  return (
    <Chip
      icon={saved ? 'bell-check' : 'bell-plus-outline'}
      label={saved ? 'Alert on' : 'Alert me'}
      selected={Boolean(saved)}
      disabled={saving.isPending || removal.isPending}
      onPress={() =>
        saved ? removal.remove(saved) : saving.mutate({ ...search, areaName: areaLabel(area) })
      }
    />
  );
};

export default AlertChip;
