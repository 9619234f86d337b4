import {screen, waitFor} from '@testing-library/react-native';

export const expectUnread = count =>
  screen.findByRole('tab', {
    name: count ? `Notifications, ${count}` : 'Notifications',
  });

/** Until the value that `read` gives, or resolves to, equals `expected`. */
export const eventually = (read, expected) =>
  waitFor(async () => expect(await read()).toEqual(expected));
