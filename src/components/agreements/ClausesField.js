import { StyleSheet } from 'react-native';
import { MAX_EXTRA_CLAUSES } from '../../../rules/agreements';
import { confirm } from '../../stores/confirmation';
import { colors } from '../../theme';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import TextBox from '../common/TextBox';
import Field from '../form/Field';

const mayRemove = (clause) =>
  !clause.trim() || confirm({ title: 'Remove this clause?', message: clause, action: 'Remove' });

/** A list of the user's own clauses, each in its own box. */
const ClausesField = (field) => (
  <Field {...field}>
    {({ value: clauses, onChange }) => (
      <Stack gap={8}>
        {clauses.map((clause, index) => (
          <TextBox
            key={index}
            label={`Extra clause ${index + 1}`}
            placeholder="One parking space is included"
            value={clause}
            onChangeText={(text) => onChange(clauses.map((old, at) => (at === index ? text : old)))}
            multiline
            style={styles.clause}
            trailing={
              <IconButton
                icon="close"
                label={`Remove clause ${index + 1}`}
                color={colors.muted}
                onPress={async () => {
                  if (await mayRemove(clause)) onChange(clauses.filter((_, at) => at !== index));
                }}
              />
            }
          />
        ))}
        <Button
          title="Add a clause"
          icon="plus"
          variant="secondary"
          size="sm"
          disabled={clauses.length >= MAX_EXTRA_CLAUSES}
          onPress={() => onChange([...clauses, ''])}
        />
      </Stack>
    )}
  </Field>
);

const styles = StyleSheet.create({
  clause: { minHeight: 88 },
});

export default ClausesField;
