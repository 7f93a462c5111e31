import { TextInput } from 'react-native';
import { App } from '../src/app/App';
import type { DeviceViews } from '../src/services/device/views';
import { device } from './standIns/device';
import { DateTimePicker } from './standIns/views/DateTimePicker';
import { PdfView } from './standIns/views/PdfView';

// BottomSheetTextInput calls this method, which react-native-web has only
// under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

const views: DeviceViews = {
  DateTimePicker,
  PdfView,
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? '' : appearance;
  },
};

export function BrowserApp() {
  return <App device={device} views={views} />;
}
