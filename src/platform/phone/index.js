import { BottomSheetModalProvider, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Linking, Share } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import DateInput from './DateInput';
import EditorFrame from './EditorFrame';
import FormScrollView from './FormScrollView';
import PhoneRoot from './PhoneRoot';
import PhotoViewer from './PhotoViewer';
import { shareFile } from './shareFile';
import SheetFrame from './SheetFrame';
import { tokenVault } from './tokenVault';

/** The browser's parts have the same names and props. */
export const phoneParts = {
  Root: PhoneRoot,
  SheetHost: BottomSheetModalProvider,
  SheetFrame,
  SheetTextInput: BottomSheetTextInput,
  FormScrollView,
  KeyboardAvoidingView,
  DateInput,
  PhotoViewer,
  EditorFrame,
  tokenVault,
  shareFile,
  staffScreens: [],
  fileForUpload: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
  openSettings: () => Linking.openSettings(),
  shareLink: ({ title, origin, path }) =>
    Share.share({ title, message: `${title}\n${origin}${path}` }),
};
