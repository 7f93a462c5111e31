import type { ComponentType } from 'react';
import type { Settings } from '../../domain/settings';
import type { FilePath } from './files';

/** Mounting presents the picker; the caller unmounts it in either callback. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Fills its parent and scrolls through every page. */
export interface PdfViewProps {
  path: FilePath;
  accessibilityLabel: string;
}

export interface DeviceViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** Themes the system's own pickers, dialogs and keyboard. */
  setAppearance(appearance: Settings['appearance']): void;
}
