import { CATEGORIES, CONDITIONS } from '../../../rules/items';
import Fact from '../../components/common/Fact';
import Notice from '../../components/common/Notice';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import { CONDITION_MEANINGS } from '../../components/items/conditions';
import { CATEGORY_ICONS, itemView } from '../../components/items/itemView';
import OwnerCard from '../../components/publishing/OwnerCard';
import PublishedDetail from '../../components/publishing/PublishedDetail';

const SELLING_SAFELY = {
  title: 'Selling safely',
  message:
    'You never scan a QR code or enter your UPI PIN to receive money. Check your own bank app before you hand it over.',
};
const BUYING_SAFELY = {
  title: 'Buying safely',
  message: 'Try it, then pay when you collect it. Send no advance, booking or courier charge.',
};

const ItemScreen = ({ route }) => (
  <PublishedDetail view={itemView} id={route.params.id}>
    {(item, { isMine }) => (
      <>
        <Section title="About this item" gap={8}>
          <Fact icon={CATEGORY_ICONS[item.category]}>{CATEGORIES[item.category]}</Fact>
          <Fact icon="star-check-outline">
            {CONDITIONS[item.condition]}. {CONDITION_MEANINGS[item.condition]}
          </Fact>
          {item.description !== '' && <Text selectable>{item.description}</Text>}
        </Section>
        <OwnerCard view={itemView} record={item} />
        <Notice icon="shield-check-outline" {...(isMine ? SELLING_SAFELY : BUYING_SAFELY)} />
      </>
    )}
  </PublishedDetail>
);

export default ItemScreen;
