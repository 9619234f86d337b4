// Opacity alone would leave it within reach of the Tab key.
export const concealed = {contentVisibility: 'hidden', zIndex: -1};
