import type { NotificationService } from '../../../mobile/src/native/services';
import { appendLogEntry, switches } from '../sharedState';

const pressListeners = new Set<(notificationId: string) => void>();

export const notifications: NotificationService = {
  async display(notification) {
    if (switches.get().permissions.notifications === 'granted') {
      appendLogEntry({ kind: 'notification', notification });
    }
  },
  subscribeToPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};

export function pressNotification(notificationId: string): void {
  pressListeners.forEach((listener) => listener(notificationId));
}
