import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';
import { PALETTES } from '@vieiro/common/tokens';
import { Platform } from 'react-native';
import type { NotificationService } from '../services';
import { createPressDispatcher } from './pressDispatcher';

const CHANNEL_ID = 'offers';
/** The name of a drawable in android/app/src/main/res. */
const SMALL_ICON = 'ic_notification';

/** On Android the library renders titles and bodies as HTML; a business's text must stay text. */
function formatText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Must be called while the bundle loads: Android delivers background events without mounting React. */
export function createNotificationService(): NotificationService {
  const dispatcher = createPressDispatcher();

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification?.id) {
      dispatcher.dispatch(detail.notification.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    async display({ id, title, body, channelName }) {
      // Creating an existing channel renames it, so the name follows the app's language.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
      dispatcher.reset(id);
      await notifee.displayNotification({
        id,
        title: formatText(title),
        body: formatText(body),
        android: {
          channelId: CHANNEL_ID,
          smallIcon: SMALL_ICON,
          color: PALETTES.light.accent,
          // Without a press action, a tap does not open the app.
          pressAction: { id: 'default' },
        },
      });
    },

    subscribeToPress(listener) {
      notifee.getInitialNotification().then((initial) => {
        if (initial?.notification.id) dispatcher.dispatch(initial.notification.id);
      }, console.warn);
      return dispatcher.subscribe(listener);
    },
  };
}
