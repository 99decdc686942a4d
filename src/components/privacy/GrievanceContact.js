import { useGrievanceContact } from '../../hooks/privacy';
import Card from '../common/Card';
import DiscLine from '../common/DiscLine';

const GrievanceContact = ({ title = 'Questions and complaints' }) => {
  const contact = useGrievanceContact();
  if (!contact) return null;

  return (
    <Card>
      <DiscLine icon="email-outline" align="flex-start" title={title} text={contact} />
    </Card>
  );
};

export default GrievanceContact;
