// Opacity alone would leave it within reach of the Tab key.
export const hiddenStyle = {contentVisibility: 'hidden', zIndex: -1};
