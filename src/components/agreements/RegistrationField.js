import { useWatch } from 'react-hook-form';
import { readTerms } from '../../../rules/agreements';
import { isInMaharashtra, stampDutyEstimate } from '../../../rules/maharashtra';
import { formatRupees } from '../../../rules/money';
import Chip from '../common/Chip';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Field from '../form/Field';

const PLACES = { Maharashtra: true, 'Another state': false };

const MaharashtraNotice = ({ terms }) => (
  <Notice
    icon="stamper"
    title="It must be registered"
    message="In Maharashtra, even an 11-month agreement must be registered."
  >
    <Row spread wrap>
      <Text variant="label">Estimated stamp duty</Text>
      {terms ? (
        <Text variant="price">{formatRupees(stampDutyEstimate(terms))}</Text>
      ) : (
        <Text variant="meta">Fill in the rent, deposit and term to see it.</Text>
      )}
    </Row>
    <Text variant="meta">
      It is 0.25% of the sum of all the rent and 10% of the deposit for each year or part. The
      registration fee is extra. Confirm both with the registration department.
    </Text>
  </Notice>
);

/** Where the property is. Until the user says, it follows the address. */
const RegistrationField = ({ form }) => {
  const { rent, deposit, termMonths, ...answers } = useWatch({ control: form.control });
  const applies = isInMaharashtra(answers);

  return (
    <Field form={form} name="inMaharashtra" label="The property is in">
      {({ onChange }) => (
        <Stack>
          <Row role="radiogroup" aria-label="The property is in" wrap>
            {Object.entries(PLACES).map(([label, value]) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                selected={value === applies}
                onPress={() => onChange(value)}
              />
            ))}
          </Row>
          {applies ? (
            <MaharashtraNotice terms={readTerms({ rent, deposit, termMonths })} />
          ) : (
            <Text variant="meta">
              Stamp duty and registration differ by state. Ask your sub-registrar's office.
            </Text>
          )}
        </Stack>
      )}
    </Field>
  );
};

export default RegistrationField;
