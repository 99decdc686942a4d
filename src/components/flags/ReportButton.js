import { useState } from 'react';
import { FLAG_TARGETS } from '../../../rules/flags';
import { colors } from '../../theme';
import ChoiceSheet from '../common/ChoiceSheet';
import IconButton from '../common/IconButton';
import ReportSheet from './ReportSheet';

/**
 * A small flag that opens the report sheet, or with `otherChoices` a menu that offers them too.
 * A report may hide its target, so `onClosed` should refresh.
 */
const ReportButton = ({ otherChoices, onClosed, style, ...target }) => {
  const [opened, setOpened] = useState(null);
  const noun = FLAG_TARGETS[target.targetType];
  const open = (sheet) => setOpened({ sheet, targetId: target.targetId });
  // Rows are recycled, and an open sheet must not pass to another record.
  const isOpen = (sheet) => opened?.sheet === sheet && opened.targetId === target.targetId;
  const close = (sheet) => setOpened((current) => (current?.sheet === sheet ? null : current));

  const report = {
    icon: 'flag-outline',
    title: `Report this ${noun}`,
    onPress: () => open('report'),
  };
  const menu = {
    icon: 'dots-vertical',
    title: `Options for this ${noun}`,
    onPress: () => open('menu'),
  };
  const { title, ...button } = otherChoices ? menu : report;

  return (
    <>
      <IconButton {...button} label={title} color={colors.muted} style={style} />
      {otherChoices && (
        <ChoiceSheet
          title={menu.title}
          choices={[report, ...otherChoices]}
          isOpen={isOpen('menu')}
          onClose={() => close('menu')}
        />
      )}
      <ReportSheet
        {...target}
        isOpen={isOpen('report')}
        onClose={() => {
          close('report');
          onClosed();
        }}
      />
    </>
  );
};

export default ReportButton;
