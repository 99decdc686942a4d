import { createIconSet } from '@react-native-vector-icons/common';
import { colors } from '../../theme';
import glyphs from '../../theme/dist/glyphs.json';

const Glyph = createIconSet(glyphs, {
  postScriptName: 'PakkaIcons',
  fontFileName: 'PakkaIcons.ttf',
});

/** A Material Design icon. After naming one that is new to the app, run `npm run prepare`. */
const Icon = ({ size = 20, color = colors.secondary, ...props }) => (
  <Glyph aria-hidden size={size} color={color} {...props} />
);

export default Icon;
