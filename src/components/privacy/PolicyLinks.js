import { useSheet } from '../../hooks/sheet';
import Button from '../common/Button';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { POLICIES } from './policies';

const PolicyLink = ({ title }) => {
  const sheet = useSheet();
  return (
    <>
      <Button title={title} variant="plain" size="sm" onPress={sheet.open} grow />
      <Sheet title={title} {...sheet.props}>
        {Object.entries(POLICIES[title]).map(([heading, text]) => (
          <Stack key={heading} gap={2}>
            <Text variant="strong">{heading}</Text>
            <Text>{text}</Text>
          </Stack>
        ))}
      </Sheet>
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
