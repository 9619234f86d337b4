type Phone = typeof import('./textScale');

const scale = Number(localStorage.getItem('companion-preview-text-scale') ?? 1);

export const useTextScale: Phone['useTextScale'] = () => scale;

export const fontSizeFactor: Phone['fontSizeFactor'] = (maxScale = Infinity) =>
  Math.min(scale, maxScale);
