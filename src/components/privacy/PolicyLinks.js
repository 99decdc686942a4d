import { useSheet } from '../../hooks/sheet';
import Button from '../common/Button';
import Row from '../common/Row';
import { POLICIES } from './policies';
import PolicySheet from './PolicySheet';

const PolicyLink = ({ title }) => {
  const sheet = useSheet();
  return (
    <>
      <Button title={title} variant="plain" size="sm" onPress={sheet.open} grow />
      <PolicySheet title={title} {...sheet.props} />
    </>
  );
};

const PolicyLinks = () => (
  <Row gap={0} wrap>
    {Object.keys(POLICIES).map((title) => (
      <PolicyLink key={title} title={title} />
    ))}
  </Row>
);

export default PolicyLinks;
