import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

const FORMATS = {
  bold: { label: 'Bold', icon: 'format-bold' },
  italic: { label: 'Italic', icon: 'format-italic' },
  heading: { label: 'Heading', icon: 'format-header-1' },
  subheading: { label: 'Subheading', icon: 'format-header-2' },
  bullets: { label: 'Bulleted list', icon: 'format-list-bulleted' },
  numbers: { label: 'Numbered list', icon: 'format-list-numbered' },
};
const HISTORY = { undo: 'Undo', redo: 'Redo' };

/** `tools` is `{active, unavailable}`, as the editor last reported them, or null before it has. */
const FormatBar = ({ tools, onCommand }) => (
  <Row role="toolbar" aria-label="Formatting" gap={0} wrap spread style={styles.bar}>
    {Object.entries(FORMATS).map(([command, look]) => {
      const isActive = Boolean(tools?.active.includes(command));
      return (
        <IconButton
          key={command}
          {...look}
          role="switch"
          aria-checked={isActive}
          color={isActive ? colors.white : colors.body}
          disabled={!tools}
          style={[styles.tool, isActive && styles.active]}
          onPress={() => onCommand(command)}
        />
      );
    })}
    {Object.entries(HISTORY).map(([command, label]) => (
      <IconButton
        key={command}
        icon={command}
        label={label}
        color={colors.body}
        disabled={!tools || tools.unavailable.includes(command)}
        onPress={() => onCommand(command)}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  bar: { borderBottomColor: colors.border, borderBottomWidth: 1, padding: 4 },
  tool: { borderRadius: radius.field },
  active: { backgroundColor: colors.action },
});

export default FormatBar;
