// A page cannot tell, and react-native-web always says yes.
export const isScreenReaderOn: typeof import('./screenReader').isScreenReaderOn =
  async () => false;
