import { FLAG_TARGETS } from '../../../rules/flags';
import { useReportForm } from '../../hooks/flags';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import ChoiceField from '../form/ChoiceField';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

const ABOUT_PEOPLE = ['Asks for money first', 'Broker', 'Abusive', 'Spam'];
const ABOUT_WRITING = ['False or misleading', 'Abusive', 'Private details', 'Spam'];
const REASONS = {
  listing: ['Asks for money first', 'Broker', 'Already taken', 'Wrong details', 'Discriminates'],
  item: ['Asks for money first', 'Already sold', 'Wrong details', 'Illegal or stolen'],
  thread: ABOUT_PEOPLE,
  user: ABOUT_PEOPLE,
  post: ABOUT_WRITING,
  comment: ABOUT_WRITING,
  safety_report: ABOUT_WRITING,
};

const ReportForm = ({ targetType, targetId, onDone }) => {
  const form = useReportForm({ targetType, targetId, onDone });
  const options = Object.fromEntries(
    [...REASONS[targetType], 'Something else'].map((reason) => [reason, reason]),
  );
  return (
    <>
      <Text>
        {targetType === 'thread'
          ? 'A moderator will read this chat.'
          : 'A moderator will look into it.'}{' '}
        We never say who reported.
      </Text>
      <ChoiceField form={form} name="reason" label="What is wrong?" options={options} />
      <TextField form={form} name="details" label="Details" optional />
      <SubmitButton form={form} title="Send report" />
    </>
  );
};

const ReportSheet = ({ targetType, targetId, ...sheet }) => (
  <Sheet title={`Report this ${FLAG_TARGETS[targetType]}`} {...sheet}>
    <ReportForm targetType={targetType} targetId={targetId} onDone={sheet.onClose} />
  </Sheet>
);

export default ReportSheet;
