import Toast from 'react-native-toast-message';

/** The soak has no screens, so this keeps the toast that would be on one. */
export function watchToasts() {
  const toasts = {shown: undefined};
  jest.spyOn(Toast, 'show').mockImplementation(({props}) => {
    toasts.shown = props;
  });
  jest.spyOn(Toast, 'hide').mockImplementation(() => {
    toasts.shown = undefined;
  });
  return toasts;
}
