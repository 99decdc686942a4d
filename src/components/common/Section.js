import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const Section = ({ title, action, gap, children }) => (
  <Stack gap={gap}>
    <Row>
      <Stack grow>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      </Stack>
      {action}
    </Row>
    {children}
  </Stack>
);

export default Section;
