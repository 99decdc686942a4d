import { useNavigation } from '@react-navigation/native';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useWatch } from 'react-hook-form';
import {
  agreementTerms,
  DEFAULT_MONTHS,
  DISCLAIMER,
  endDateOf,
  MAX_TERM_MONTHS,
  readTerms,
} from '../../../rules/agreements';
import { generateDraft } from '../../hooks/agreements';
import { useServerForm } from '../../hooks/forms';
import { dropUnsaved, keepUnsaved, NEW_DRAFT, readUnsaved } from '../../stores/agreements';
import { confirm } from '../../stores/confirmation';
import { formatDate, toCalendarDate } from '../../utils/format';
import Row from '../common/Row';
import Section from '../common/Section';
import Text from '../common/Text';
import DateField from '../form/DateField';
import DraftNotice from '../form/DraftNotice';
import RupeeField from '../form/RupeeField';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';
import ClausesField from './ClausesField';
import RegistrationField from './RegistrationField';

const REPLACE = {
  title: 'Replace your unsaved draft?',
  message: 'A draft that was never saved is waiting in Agreements. This one will take its place.',
  action: 'Replace it',
};

const blank = () => ({
  licensorName: '',
  licenseeName: '',
  address: '',
  inMaharashtra: null,
  rent: '',
  deposit: '',
  startDate: toCalendarDate(startOfMonth(addMonths(new Date(), 1))),
  ...DEFAULT_MONTHS,
  extraClauses: [],
});

const NameField = (props) => (
  <TextField
    autoCapitalize="words"
    autoCorrect={false}
    placeholder="Full name, as on their ID"
    {...props}
  />
);

const MonthsField = (props) => (
  <TextField inputMode="numeric" trailing={<Text variant="meta">months</Text>} grow {...props} />
);

/** `known` holds the answers that are filled in already. Place it in a Scroller. */
const AgreementForm = ({ known, draftKey }) => {
  const navigation = useNavigation();
  const form = useServerForm({
    schema: agreementTerms,
    defaultValues: { ...blank(), ...known },
    draftKey,
    send: generateDraft,
    onDone: (draft) => {
      dropUnsaved(NEW_DRAFT);
      keepUnsaved(NEW_DRAFT, draft);
      if (navigation.isFocused()) navigation.navigate('Agreement', { id: NEW_DRAFT });
    },
  });
  const [startDate, termMonths] = useWatch({
    control: form.control,
    name: ['startDate', 'termMonths'],
  });
  const term = readTerms({ startDate, termMonths });

  const generate = async () => {
    if (!readUnsaved(NEW_DRAFT) || (await confirm(REPLACE))) form.submit();
  };

  return (
    <>
      <DraftNotice form={form} />
      <Section title="People and property" gap={16}>
        <NameField form={form} name="licensorName" label="Licensor (owner)" />
        <NameField form={form} name="licenseeName" label="Licensee (tenant)" />
        <TextField
          form={form}
          name="address"
          label="Property address"
          hint="Flat, building, street, city and PIN code."
          multiline
        />
      </Section>

      <Section title="Money and dates" gap={16}>
        <Row gap={12} align="flex-start">
          <RupeeField form={form} name="rent" label="Monthly rent" grow />
          <RupeeField form={form} name="deposit" label="Deposit" grow />
        </Row>
        <DateField form={form} name="startDate" label="Start date" />
        <MonthsField
          form={form}
          name="termMonths"
          label="Term"
          hint={term ? `Ends on ${formatDate(endDateOf(term))}.` : `From 1 to ${MAX_TERM_MONTHS}.`}
          grow={false}
        />
        <Row gap={12} align="flex-start">
          <MonthsField
            form={form}
            name="noticeMonths"
            label="Notice period"
            hint="To end it early."
          />
          <MonthsField
            form={form}
            name="lockInMonths"
            label="Lock-in period"
            hint="When neither side can."
          />
        </Row>
      </Section>

      <Section title="Extra clauses" gap={8}>
        <Text variant="meta">
          Utilities, repairs, subletting and handing back are covered. Add anything else in your own
          words.
        </Text>
        <ClausesField form={form} name="extraClauses" />
      </Section>

      <Section title="Stamp duty and registration">
        <RegistrationField form={form} />
      </Section>

      <SubmitButton form={form} title="Generate" icon="creation" onPress={generate} />
      <Text variant="meta" align="center">
        {DISCLAIMER}
      </Text>
    </>
  );
};

export default AgreementForm;
