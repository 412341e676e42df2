import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { SECOND } from '../../domain/time';
import type { Notice, NoticeAction, Notifier } from '../types/notifier';
import { BUTTONS, prepareNotification } from './notification';

/** Notifee throws for a time that has passed, and iOS drops one within the current second. */
const SHORTEST_WAIT = 2 * SECOND;

function actionOf(pressedId: string | undefined): NoticeAction {
  return BUTTONS.find(button => button === pressedId) ?? 'open';
}

/** Notifee silently drops an exact alarm that Android does not allow. Late is better than never. */
async function bestAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function show(notice: Notice): Promise<void> {
  await notifee.cancelTriggerNotification(notice.id);
  await notifee.displayNotification(await prepareNotification(notice));
}

async function schedule(notice: Notice, at: number): Promise<void> {
  await notifee.cancelDisplayedNotification(notice.id);
  const notification = await prepareNotification(notice);
  const type = await bestAlarmType();
  if (at - Date.now() < SHORTEST_WAIT) return show(notice);
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: at,
    alarmManager: { type },
  });
}

function onAction(handler: (action: NoticeAction) => void): void {
  let heardTap = false;

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
    heardTap = true;
    handler(actionOf(detail.pressAction?.id));
  }

  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  // iOS always sends the tap that launched the app as an event too. Android may not.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(launch => {
      if (launch && !heardTap) handler(actionOf(launch.pressAction?.id));
    });
  }
}

export const notifier: Notifier = {
  show,
  schedule,
  onAction,
  cancel: id => notifee.cancelNotification(id),
};
