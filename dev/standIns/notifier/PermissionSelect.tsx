import type { PermissionState } from '../../../src/services/device/notifier';
import { useStoredValue } from '../support/useStoredValue';
import { notificationPermission } from './notificationState';

export function PermissionSelect() {
  const permission = useStoredValue(notificationPermission);
  return (
    <select
      aria-label="Notification permission"
      value={permission}
      onChange={event =>
        notificationPermission.set(event.target.value as PermissionState)
      }
    >
      <option value="undetermined">Permission not requested yet</option>
      <option value="granted">Notifications allowed</option>
      <option value="denied">Notifications denied</option>
    </select>
  );
}
