import {element, PLAIN_BUTTON, SYSTEM_SURFACE} from './systemUi.web';
import {createTapQueue} from './tapQueue';
import type {Notifier, SystemNotification} from './types';

const PERMISSION = 'companion-preview-notifications';
const SHOWN_FOR_MS = 6000;

const taps = createTapQueue();
const isPermitted = async () => localStorage.getItem(PERMISSION) !== 'denied';

// One at a time, as on a phone.
let latest: {id: string; banner: HTMLElement} | undefined;

function showBanner({id, title, body, data}: SystemNotification) {
  const open = element(
    'button',
    {
      style: `${PLAIN_BUTTON}flex:1;padding:10px 16px;text-align:start;overflow-wrap:anywhere`,
    },
    element('strong', {style: 'display:block'}, title),
    body,
  );
  const close = element(
    'button',
    {'aria-label': 'Dismiss notification', style: PLAIN_BUTTON},
    '✕',
  );
  const banner = element(
    'div',
    {
      role: 'alert',
      style: `${SYSTEM_SURFACE}inset:8px 8px auto;border:1px solid #8884;border-radius:16px;box-shadow:0 6px 24px #0004`,
    },
    open,
    close,
  );
  const hide = () => banner.remove();
  close.onclick = hide;
  open.onclick = () => {
    hide();
    taps.report(data);
  };
  setTimeout(hide, SHOWN_FOR_MS);
  latest?.banner.remove();
  latest = {id, banner};
  document.body.append(banner);
}

export const notifier: Notifier = {
  requestPermission: isPermitted,
  isPermitted,
  // Stands for a visit to the settings, where the user switches alerts on.
  openSettings: async () => localStorage.removeItem(PERMISSION),
  async show(notification) {
    if (await isPermitted()) {
      showBanner(notification);
    }
  },
  async dismiss(id) {
    if (id === undefined || id === latest?.id) {
      latest?.banner.remove();
    }
  },
  // A page has no icon to count on.
  async setBadge() {},
  onTap: taps.subscribe,
  listenInBackground() {},
};
