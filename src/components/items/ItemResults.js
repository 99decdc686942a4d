import { CATEGORIES, CONDITIONS, itemQuery, SORTS } from '../../../rules/items';
import Row from '../common/Row';
import ChoiceField from '../form/ChoiceField';
import RupeeField from '../form/RupeeField';
import SearchResults from '../publishing/SearchResults';
import ItemCard from './ItemCard';
import { CATEGORY_ICONS, itemView } from './itemView';
import WordSearch from './WordSearch';

const Fields = ({ form }) => (
  <>
    <ChoiceField
      form={form}
      name="category"
      label="Category"
      options={CATEGORIES}
      icons={CATEGORY_ICONS}
      clearable
    />
    <ChoiceField form={form} name="condition" label="Condition" options={CONDITIONS} clearable />
    <Row gap={12} align="flex-start">
      <RupeeField form={form} name="priceMin" label="Lowest price" placeholder="Any" grow />
      <RupeeField form={form} name="priceMax" label="Highest price" placeholder="Any" grow />
    </Row>
  </>
);

const FILTER_FORM = {
  schema: itemQuery,
  blank: { category: null, condition: null, priceMin: '', priceMax: '' },
  Fields,
};

const ItemResults = ({ area, filters, onFilters }) => (
  <SearchResults
    view={itemView}
    area={area}
    filters={filters}
    onFilters={onFilters}
    filterForm={FILTER_FORM}
    sorts={SORTS}
    header={<WordSearch initialWords={filters.q} onSearch={(q) => onFilters({ ...filters, q })} />}
    renderRow={(item) => <ItemCard item={item} area={area} />}
  />
);

export default ItemResults;
