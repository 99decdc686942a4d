import { useState } from 'react';
import { FLAG_TARGETS } from '../../../rules/flags';
import { colors } from '../../theme';
import IconButton from '../common/IconButton';
import ReportSheet from './ReportSheet';

/** A small flag that opens the report sheet. A report may hide its target, so `onClosed` refreshes. */
const ReportButton = ({ onClosed, style, ...target }) => {
  // Rows are recycled, and an open sheet must not pass to another record.
  const [openFor, setOpenFor] = useState(null);
  const close = () => {
    setOpenFor(null);
    onClosed();
  };
  return (
    <>
      <IconButton
        icon="flag-outline"
        label={`Report this ${FLAG_TARGETS[target.targetType]}`}
        color={colors.muted}
        onPress={() => setOpenFor(target.targetId)}
        style={style}
      />
      <ReportSheet {...target} isOpen={openFor === target.targetId} onClose={close} />
    </>
  );
};

export default ReportButton;
