import './withoutEval';
import { Fragment } from 'react';
import { KeyboardAvoidingView, ScrollView, TextInput } from 'react-native';
import { deskScreens } from '../../screens/desk';
import { toast } from '../../utils/toast';
import { addressBar } from './addressBar';
import DateInput from './DateInput';
import EditorFrame from './EditorFrame';
import PhotoViewer from './PhotoViewer';
import { shareFile } from './shareFile';
import SheetFrame from './SheetFrame';
import { tokenVault } from './tokenVault';

/** The phone's parts have the same names and props. */
export const browserParts = {
  Root: Fragment,
  SheetHost: Fragment,
  SheetFrame,
  SheetTextInput: TextInput,
  FormScrollView: ScrollView,
  KeyboardAvoidingView,
  DateInput,
  PhotoViewer,
  EditorFrame,
  tokenVault,
  shareFile,
  addressBar,
  staffScreens: deskScreens,
  fileForUpload: async (uri) => (await fetch(uri)).blob(),
  // A page cannot open the browser's settings.
  openSettings: null,
  shareLink: async ({ path }) => {
    await navigator.clipboard.writeText(window.location.origin + path);
    toast.done('Link copied');
  },
};
