import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import Text from '../common/Text';
import GrievanceContact from './GrievanceContact';
import { POLICIES } from './policies';

const PolicySheet = (props) => (
  <Sheet {...props}>
    {Object.entries(POLICIES[props.title]).map(([heading, text]) => (
      <Stack key={heading} gap={2}>
        <Text variant="strong">{heading}</Text>
        <Text>{text}</Text>
      </Stack>
    ))}
    <GrievanceContact />
  </Sheet>
);

export default PolicySheet;
