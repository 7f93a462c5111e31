import { useStoredValue } from '../support/useStoredValue';
import { displayedNotifications } from './notificationState';
import { pressNotification } from './notifier';
import './notificationBanners.css';

export function NotificationBanners() {
  const notifications = useStoredValue(displayedNotifications);
  if (notifications.length === 0) {
    return null;
  }
  return (
    <section className="system banners" aria-label="System banners">
      <ul>
        {notifications.toReversed().map(({ id, title, body }) => (
          <li key={id}>
            <button onClick={() => pressNotification(id)}>
              <strong>{title}</strong> <span className="muted">{body}</span>
            </button>
          </li>
        ))}
      </ul>
      <button
        aria-label="Hide banners"
        onClick={() => displayedNotifications.set([])}
      >
        ×
      </button>
    </section>
  );
}
