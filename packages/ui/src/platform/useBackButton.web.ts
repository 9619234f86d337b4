type Phone = typeof import('./useBackButton');

// A browser has no such button.
export const useBackButton: Phone['useBackButton'] = () => {};
