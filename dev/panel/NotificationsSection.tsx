import { pendingNotifications } from '../standIns/notifier/notificationState';
import { PermissionSelect } from '../standIns/notifier/PermissionSelect';
import { useStoredValue } from '../standIns/support/useStoredValue';
import { formatInstant } from './formatInstant';

export function NotificationsSection() {
  const notifications = useStoredValue(pendingNotifications);

  return (
    <section>
      <header>
        <h2>Notifications</h2>
        <span className="muted">{notifications.length} pending</span>
      </header>
      <PermissionSelect />
      <ul aria-label="Pending notifications">
        {notifications.map(({ id, fireAt, title, body }) => (
          <li key={id}>
            <strong>{title}</strong>
            <p>{body}</p>
            <time className="muted">{formatInstant(fireAt)}</time>
          </li>
        ))}
      </ul>
    </section>
  );
}
