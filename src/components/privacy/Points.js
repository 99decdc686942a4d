import Card from '../common/Card';
import DiscLine from '../common/DiscLine';
import Section from '../common/Section';

/** A titled card of statements. `points` has each one under its icon's name. */
const Points = ({ title, tone, points }) => (
  <Section title={title} gap={8}>
    <Card>
      {Object.entries(points).map(([icon, text]) => (
        <DiscLine key={icon} icon={icon} tone={tone} text={text} />
      ))}
    </Card>
  </Section>
);

export default Points;
