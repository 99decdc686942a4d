import Card from '../../common/Card';
import Text from '../../common/Text';
import PhotoStrip from '../../media/PhotoStrip';
import FactTable from './FactTable';

/** Words and photos. What is hidden for review is not public, so photos are read as private. */
const ContentEvidence = ({ details: { text, photos }, facts }) => (
  <>
    {text ? (
      <Card>
        <Text>{text}</Text>
      </Card>
    ) : null}
    <PhotoStrip urls={photos} side={174} isPrivate />
    {facts && (
      <Card>
        <FactTable facts={facts} />
      </Card>
    )}
  </>
);

export default ContentEvidence;
