import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { colors } from '../../theme';
import { RevealContext } from '../common/Scroller';
import { InSheetContext } from '../common/Sheet';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** Binds `children({value, onChange, onBlur, hasError})` to a form, with a label, a hint and its error. */
const Field = ({ form, name, label, hint, optional = false, grow, children }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur } = field;
  const reveal = useContext(RevealContext);
  const isInSheet = useContext(InSheetContext);
  const frame = useRef(null);

  // The form "focuses" the first field at fault. Not all can take focus, so each scrolls into sight.
  useImperativeHandle(field.ref, () => ({ focus: () => isInSheet || reveal(frame.current) }));

  // A list's error may belong to one of its entries.
  const error = [fieldState.error].flat().find(Boolean)?.message;

  return (
    <Stack ref={frame} collapsable={false} gap={6} grow={grow}>
      {label && (
        <Text variant="label">
          {label}
          {optional && <Text variant="meta"> (optional)</Text>}
        </Text>
      )}
      {children({ value, onChange, onBlur, hasError: Boolean(error) })}
      {error && (
        <Text variant="meta" role="alert" color={colors.danger}>
          {error}
        </Text>
      )}
      {hint && !error && <Text variant="meta">{hint}</Text>}
    </Stack>
  );
};

export default Field;
