const {attach, isAndroid, state} = require('../state');

const actual = path => jest.requireActual(`@notifee/react-native/dist/${path}`);
const constants = {
  ...actual('types/Notification'),
  ...actual('types/NotificationAndroid'),
};
const validateNotification = actual('validators/validateNotification').default;
const validateChannel = actual('validators/validateAndroidChannel').default;

const {call, event, process} = attach();

function settings() {
  const {AUTHORIZED, DENIED, NOT_DETERMINED} = constants.AuthorizationStatus;
  const undecided = isAndroid() ? DENIED : NOT_DETERMINED;
  const statuses = {granted: AUTHORIZED, denied: DENIED, undecided};
  return {authorizationStatus: statuses[state.permission]};
}

const notifee = {
  getNotificationSettings: call(settings),
  // The system asks only once.
  requestPermission: call(() => {
    if (state.permission === 'undecided') {
      state.permission = state.answerToPrompt;
    }
    return settings();
  }),
  openNotificationSettings: call(() => {
    state.settingsOpened += isAndroid() ? 1 : 0;
  }),
  createChannel: call(channel => {
    state.channels.set(channel.id, validateChannel(channel));
  }),
  isChannelBlocked: call(id => isAndroid() && state.blockedChannels.has(id)),
  displayNotification: call(notification => {
    validateNotification(notification);
    const hasChannel = state.channels.has(notification.android?.channelId);
    if (state.permission === 'granted' && (hasChannel || !isAndroid())) {
      state.notifications.set(notification.id, notification);
    }
  }),
  cancelNotification: call(id => state.notifications.delete(id)),
  cancelAllNotifications: call(() => state.notifications.clear()),
  setBadgeCount: call(count => {
    if (!isAndroid()) {
      state.badge = count;
    }
  }),
  // A tap that started the app is delivered both here and as an event.
  getInitialNotification: call(() => {
    const notification = state.launchedBy;
    state.launchedBy = undefined;
    if (!notification) {
      return null;
    }
    const press = {type: constants.EventType.PRESS, detail: {notification}};
    process.listeners.notification.forEach(listener => listener(press));
    return {notification, pressAction: {id: 'default'}};
  }),
  onForegroundEvent: event('notification'),
  onBackgroundEvent: event('backgroundNotification'),
};

module.exports = {__esModule: true, default: notifee, ...constants};
