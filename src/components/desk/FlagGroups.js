import { counted } from '../../../rules/text';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';

const FlagGroups = ({ groups }) =>
  groups.length > 0 && (
    <Section title="Why it was reported" gap={8}>
      {groups.map(({ reason, count, latest }) => (
        <Card key={reason}>
          <Row align="flex-start">
            <Stack grow>
              <Text variant="strong">{reason}</Text>
            </Stack>
            <Pill tone="danger" label={counted(count, 'person', 'people')} />
          </Row>
          <Stack gap={4}>
            {latest.map(({ id, reporterName, words }) => (
              <Text key={id} variant="meta">
                {words ? `${reporterName}: “${words}”` : reporterName}
              </Text>
            ))}
            {count > latest.length && <Text variant="meta">and {count - latest.length} more</Text>}
          </Stack>
        </Card>
      ))}
    </Section>
  );

export default FlagGroups;
