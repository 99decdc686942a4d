import { useContext, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useParts } from '../../context/parts';
import { colors, radius, lettering } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import { InSheetContext } from './Sheet';
import Text from './Text';

/** A text input in its box, bound to no form. */
const TextBox = ({ label, icon, prefix, trailing, hasError = false, onBlur, style, ...props }) => {
  const { SheetTextInput } = useParts();
  const Input = useContext(InSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row style={[boxStyles.box, isFocused && boxStyles.focused, hasError && boxStyles.wrong]}>
      {icon && <Icon name={icon} color={isFocused ? colors.action : colors.muted} />}
      {prefix && (
        <Text variant="input" color={colors.secondary}>
          {prefix}
        </Text>
      )}
      <Input
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[boxStyles.input, props.multiline && boxStyles.multiline, style]}
        {...props}
      />
      {trailing}
    </Row>
  );
};

/** Shared with the fields that look like a text box but open a picker. */
export const boxStyles = StyleSheet.create({
  box: {
    backgroundColor: colors.white,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    borderWidth: 1,
    paddingHorizontal: 12,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 2px ${colors.brandSoft}` },
  wrong: { borderColor: colors.danger },
  input: {
    ...lettering.input,
    flex: 1,
    justifyContent: 'center',
    minHeight: 48,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingVertical: 12,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});

export default TextBox;
