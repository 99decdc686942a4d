import { useState } from 'react';
import { ITEMS_PER_AD } from '../../../rules/ads';
import { useManagedAds } from '../../hooks/desk';
import Button from '../common/Button';
import PagedList from '../common/PagedList';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import AdForm from './AdForm';
import ManagedAd from './ManagedAd';
import ReadingColumn from './ReadingColumn';

const BLANK = { title: '', imageUrl: '', linkUrl: '', isActive: true };
const EMPTY = {
  icon: 'bullhorn-outline',
  title: 'No ads yet',
  message: 'Add a banner and the address that it opens.',
};

const AdsPane = () => {
  const ads = useManagedAds();
  const [editing, setEditing] = useState(null);

  const header = (
    <Row>
      <Stack grow>
        <Text variant="meta">
          Ads that are on take turns, one after every {ITEMS_PER_AD} rows of a list.
        </Text>
      </Stack>
      <Button title="New ad" icon="plus" size="sm" onPress={() => setEditing(BLANK)} />
    </Row>
  );

  return (
    <ReadingColumn>
      {editing ? (
        <AdForm ad={editing} onClose={() => setEditing(null)} />
      ) : (
        <PagedList
          query={ads}
          header={header}
          empty={EMPTY}
          renderRow={(ad) => <ManagedAd ad={ad} onEdit={() => setEditing(ad)} />}
        />
      )}
    </ReadingColumn>
  );
};

export default AdsPane;
