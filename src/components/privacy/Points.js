import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** A titled card of statements. `points` has each one under its icon's name. */
const Points = ({ title, tone, points }) => (
  <Section title={title} gap={8}>
    <Card>
      {Object.entries(points).map(([icon, text]) => (
        <Row key={icon} gap={12}>
          <IconDisc icon={icon} tone={tone} size={38} />
          <Stack grow>
            <Text>{text}</Text>
          </Stack>
        </Row>
      ))}
    </Card>
  </Section>
);

export default Points;
