import { tones } from '../../theme';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const ICONS = {
  neutral: 'information-outline',
  info: 'information-outline',
  caution: 'alert-outline',
  danger: 'alert-circle-outline',
  verified: 'check-decagram',
};

/** A tinted message. Children, such as a button, go under it. */
const Notice = ({ tone = 'info', icon = ICONS[tone], title, message, children, style }) => {
  const color = tones[tone].text;
  return (
    <Card tone={tone} role={tone === 'danger' ? 'alert' : undefined} style={style}>
      <Row gap={10} align="flex-start">
        <Icon name={icon} color={color} />
        <Stack gap={2} grow>
          {title && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          {message && (
            <Text variant="meta" color={color}>
              {message}
            </Text>
          )}
        </Stack>
      </Row>
      {children}
    </Card>
  );
};

export default Notice;
