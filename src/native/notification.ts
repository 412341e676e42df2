import notifee, { AndroidImportance, AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notice } from '../types/notifier';
import { i18n } from '../i18n';

export const BUTTONS = ['extend', 'end'] as const;

const CHANNEL = 'trip-reminders';
const CATEGORY = 'open-trip';

/** Android draws a notification's words as HTML. */
function asHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

async function forAndroid({ id, title, body, withTripActions }: Notice): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: CHANNEL,
    name: i18n.t('notices.remindersChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const actions = BUTTONS.map(button => ({
    title: i18n.t(`${button}.open`),
    pressAction: { id: button, launchActivity: 'default' },
  }));
  return {
    id,
    title: asHtml(title),
    body: asHtml(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // Without this the body is cut to one line, and the time of the alert with it.
      style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
      ...(withTripActions && { actions }),
    },
  };
}

async function forIos({ id, title, body, withTripActions }: Notice): Promise<Notification> {
  const actions = BUTTONS.map(button => ({
    id: button,
    title: i18n.t(`${button}.open`),
    foreground: true,
  }));
  await notifee.setNotificationCategories([{ id: CATEGORY, actions }]);
  return {
    id,
    title,
    body,
    ios: {
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      ...(withTripActions && { categoryId: CATEGORY }),
    },
  };
}

/** The notice in Notifee's form, once the system knows the channel or buttons that it names. */
export function prepareNotification(notice: Notice): Promise<Notification> {
  return Platform.OS === 'ios' ? forIos(notice) : forAndroid(notice);
}
