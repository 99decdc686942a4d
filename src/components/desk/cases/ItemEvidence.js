import { CATEGORIES, CONDITIONS } from '../../../../rules/items';
import { formatRupees } from '../../../../rules/money';
import ContentEvidence from './ContentEvidence';

const ItemEvidence = ({ details: item }) => (
  <ContentEvidence
    details={{ text: item.description, photos: item.photos }}
    facts={{
      Price: formatRupees(item.price),
      Category: CATEGORIES[item.category],
      Condition: CONDITIONS[item.condition],
      Locality: item.areaName,
    }}
  />
);

export default ItemEvidence;
