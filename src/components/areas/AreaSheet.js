import { rememberArea } from '../../stores/area';
import Sheet from '../common/Sheet';
import AreaPicker from './AreaPicker';

const AreaSheet = ({ citiesOnly, onChoose, ...sheet }) => (
  <Sheet title={citiesOnly ? 'Choose your city' : 'Choose an area'} isTall {...sheet}>
    <AreaPicker
      citiesOnly={citiesOnly}
      onChoose={(area) => {
        if (!citiesOnly) rememberArea(area);
        sheet.onClose();
        onChoose(area);
      }}
    />
  </Sheet>
);

export default AreaSheet;
