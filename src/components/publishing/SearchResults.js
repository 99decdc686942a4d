import { isWholeCity } from '../../../rules/areas';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '../../../rules/publishing';
import { useSheet } from '../../hooks/sheet';
import Chip from '../common/Chip';
import ChipBar from '../common/ChipBar';
import ChoiceSheet from '../common/ChoiceSheet';
import PagedList from '../common/PagedList';
import Skeleton from '../common/Skeleton';
import FilterSheet from './FilterSheet';
import { CARD_PHOTO_HEIGHT } from './PublishedCard';

const RADII = Object.fromEntries(
  [1, DEFAULT_RADIUS_KM, 5, 10, MAX_RADIUS_KM].map((km) => [km, `Within ${km} km`]),
);

const MenuChip = ({ title, options, value, onChange }) => {
  const sheet = useSheet();
  const choices = Object.entries(options).map(([option, label]) => ({
    title: label,
    selected: option === String(value),
    onPress: () => onChange(option),
  }));
  return (
    <>
      <Chip opensMenu label={options[value]} onPress={sheet.open} />
      <ChoiceSheet title={title} choices={choices} {...sheet.props} />
    </>
  );
};

/** What is asked of the server for an area and the user's `filters`. */
export const searchAround = (area, filters) => ({
  geohash: area.geohash,
  radiusKm: isWholeCity(area) ? MAX_RADIUS_KM : DEFAULT_RADIUS_KM,
  sort: 'newest',
  ...filters,
});

/**
 * Nearby listings or items under their filter, distance and order chips. `filterForm` is
 * `{schema, blank, Fields}` for the sheet. `header` goes above the chips and `chips` after Filters.
 */
const SearchResults = ({
  view,
  area,
  filters,
  onFilters,
  filterForm,
  sorts,
  renderRow,
  header,
  chips,
}) => {
  const sheet = useSheet();
  const search = searchAround(area, filters);
  const query = view.hooks.useSearch(search);
  const change = (changes) => onFilters({ ...filters, ...changes });

  const narrowing = Object.keys(filterForm.blank).filter((name) => filters[name] != null);
  const clear = () => change(Object.fromEntries(narrowing.map((name) => [name, undefined])));
  const wayOut =
    narrowing.length > 0
      ? { title: 'Clear filters', onPress: clear }
      : search.radiusKm < MAX_RADIUS_KM && {
          title: `Look within ${MAX_RADIUS_KM} km`,
          onPress: () => change({ radiusKm: MAX_RADIUS_KM }),
        };

  const top = (
    <>
      {header}
      <ChipBar>
        <Chip
          icon="tune-variant"
          label={narrowing.length > 0 ? `Filters (${narrowing.length})` : 'Filters'}
          selected={narrowing.length > 0}
          onPress={sheet.open}
        />
        {chips}
        <MenuChip
          title="Distance"
          options={RADII}
          value={search.radiusKm}
          onChange={(km) => change({ radiusKm: Number(km) })}
        />
        <MenuChip
          title="Sort by"
          options={sorts}
          value={search.sort}
          onChange={(sort) => change({ sort })}
        />
      </ChipBar>
    </>
  );

  return (
    <>
      <PagedList
        key={area.geohash}
        withAds
        query={query}
        header={top}
        renderRow={renderRow}
        skeleton={<Skeleton count={2} photoHeight={CARD_PHOTO_HEIGHT} />}
        empty={{
          icon: 'magnify',
          title: `${filters.q ? `No "${filters.q}"` : 'Nothing found'} near ${area.name}`,
          message: wayOut
            ? 'Try a wider search or another area.'
            : 'Try another area, or look again soon.',
          action: wayOut,
        }}
      />
      <FilterSheet
        {...sheet.props}
        {...filterForm}
        filters={filters}
        onApply={change}
        onClear={clear}
      />
    </>
  );
};

export default SearchResults;
