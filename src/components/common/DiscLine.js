import IconDisc from './IconDisc';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** An icon disc beside a title, a sentence or a detail. Children go at the far end. */
const DiscLine = ({ icon, tone, size = 38, align, title, text, detail, lines, children }) => (
  <Row gap={12} align={align}>
    <IconDisc icon={icon} tone={tone} size={size} />
    <Stack gap={0} grow>
      {title ? (
        <Text variant="strong" numberOfLines={lines}>
          {title}
        </Text>
      ) : null}
      {text ? <Text selectable>{text}</Text> : null}
      {detail ? (
        <Text variant="meta" numberOfLines={lines}>
          {detail}
        </Text>
      ) : null}
    </Stack>
    {children}
  </Row>
);

export default DiscLine;
