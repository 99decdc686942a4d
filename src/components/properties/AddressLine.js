import { splitAddress } from '../../../rules/properties';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** A home's name over the rest of its address. Children go at the far end. */
const AddressLine = ({ address, numberOfLines, children }) => {
  const { name, rest } = splitAddress(address);
  return (
    <Row gap={12}>
      <IconDisc icon="home-outline" size={42} />
      <Stack gap={0} grow>
        <Text variant="strong" numberOfLines={numberOfLines}>
          {name}
        </Text>
        {rest ? (
          <Text variant="meta" numberOfLines={numberOfLines}>
            {rest}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Row>
  );
};

export default AddressLine;
