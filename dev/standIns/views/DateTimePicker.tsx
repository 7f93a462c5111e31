import { useState } from 'react';
import type { DateTimePickerProps } from '../../../src/services/device/views';
import { SystemDialog } from '../support/SystemDialog';

// The default range of Android's date picker.
const DATE_LIMITS = { min: '1900-01-01', max: '2100-12-31' };

export function DateTimePicker({
  mode,
  value,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [draftValue, setDraftValue] = useState(value);

  return (
    <SystemDialog title={title} onCancel={onCancel}>
      <form
        data-testid="date-time-picker"
        onSubmit={event => {
          event.preventDefault();
          onConfirm(draftValue);
        }}
      >
        <input
          required
          type={mode}
          aria-label={title}
          value={draftValue}
          onChange={event => setDraftValue(event.target.value)}
          {...(mode === 'date' && DATE_LIMITS)}
        />
        <div className="actions">
          <button type="button" onClick={() => onCancel()}>
            {cancelLabel}
          </button>
          <button type="submit" className="primary">
            {confirmLabel}
          </button>
        </div>
      </form>
    </SystemDialog>
  );
}
