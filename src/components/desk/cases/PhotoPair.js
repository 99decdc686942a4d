import { formatRupees } from '../../../../rules/money';
import { timeAgo } from '../../../utils/format';
import Row from '../../common/Row';
import Stack from '../../common/Stack';
import Text from '../../common/Text';
import PhotoStrip from '../../media/PhotoStrip';

const Side = ({ heading, photo, children }) => (
  <Stack gap={4} grow>
    <Text variant="label">{heading}</Text>
    {photo?.url ? (
      <PhotoStrip urls={[photo.url]} side={150} isPrivate />
    ) : (
      <Text>That photo has since been deleted.</Text>
    )}
    {photo && <Text variant="meta">Uploaded {timeAgo(photo.uploadedAt)}</Text>}
    {children}
  </Stack>
);

/** A photo beside the one that another account posted `first`. */
const PhotoPair = ({ copy: { first, ...copy } }) => (
  <Row gap={12} align="flex-start">
    <Side heading="In this post" photo={copy} />
    <Side heading={`First posted by ${first?.ownerName ?? 'a deleted account'}`} photo={first}>
      {first && (
        <Text variant="meta">
          {first.title} · {formatRupees(first.price)} · {first.state}
        </Text>
      )}
    </Side>
  </Row>
);

export default PhotoPair;
