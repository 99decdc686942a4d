import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import Button from '../../components/common/Button';
import Sheet from '../../components/common/Sheet';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { colors } from '../../theme';
import { formatDate, toCalendarDate } from '../../utils/format';

const DateInput = ({ label, value, onChange, style }) => {
  const [shownDate, setShownDate] = useState(null);

  const choose = (date) => {
    setShownDate(null);
    onChange(toCalendarDate(date));
  };

  const open = () => {
    const date = value ? parseISO(value) : new Date();
    if (Platform.OS === 'ios') return setShownDate(date);
    return DateTimePickerAndroid.open({
      mode: 'date',
      value: date,
      onValueChange: (event, picked) => choose(picked),
    });
  };

  return (
    <>
      <Touchable aria-label={label} onPress={open} style={style}>
        <Text variant="input" color={value ? colors.ink : colors.muted}>
          {value ? formatDate(value) : 'Choose a date'}
        </Text>
      </Touchable>
      <Sheet title={label} isOpen={shownDate !== null} onClose={() => setShownDate(null)}>
        {shownDate && (
          <>
            <DateTimePicker
              mode="date"
              display="inline"
              themeVariant="light"
              accentColor={colors.action}
              value={shownDate}
              onValueChange={(event, picked) => setShownDate(picked)}
            />
            <Button title="Done" onPress={() => choose(shownDate)} />
          </>
        )}
      </Sheet>
    </>
  );
};

export default DateInput;
