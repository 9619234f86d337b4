const region = document.createElement('div');
region.id = 'announcements';
region.setAttribute('aria-live', 'polite');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

// The message sits in a label, not in text, so that it is never found twice on the page.
export const announce: typeof import('./announce').announce = message => {
  const entry = document.createElement('span');
  entry.setAttribute('role', 'img');
  entry.setAttribute('aria-label', message);
  region.replaceChildren(entry);
};
