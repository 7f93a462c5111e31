import { Appearance, Platform } from 'react-native';
import type { DeviceViews } from '../../views';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { PdfView } from './PdfView';

export const nativeViews: DeviceViews = {
  DateTimePicker:
    Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  PdfView,
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
