import { clockOffsetMs } from '../clock';
import { mountOverlay } from '../support/overlay';
import { NotificationBanners } from './NotificationBanners';
import { deliverDueNotifications } from './notificationState';

const DELIVERY_INTERVAL_MS = 1_000;

export function startNotificationDelivery() {
  mountOverlay(<NotificationBanners />);
  deliverDueNotifications();
  clockOffsetMs.subscribe(deliverDueNotifications);
  setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);
}
