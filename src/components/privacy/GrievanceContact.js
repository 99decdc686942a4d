import { useGrievanceContact } from '../../hooks/privacy';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

const GrievanceContact = ({ title = 'Questions and complaints' }) => {
  const contact = useGrievanceContact();
  if (!contact) return null;

  return (
    <Card>
      <Row gap={12} align="flex-start">
        <IconDisc icon="email-outline" size={38} />
        <Stack gap={2} grow>
          <Text variant="strong">{title}</Text>
          <Text selectable>{contact}</Text>
        </Stack>
      </Row>
    </Card>
  );
};

export default GrievanceContact;
