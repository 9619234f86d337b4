// The twins draw what a phone's own system would: outside React, and outside the app's theme.

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string>,
  ...children: (Node | string)[]
) {
  const made = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) {
    if (name === 'style') {
      made.style.cssText = value;
    } else {
      made.setAttribute(name, value);
    }
  }
  made.append(...children);
  return made;
}

export const SYSTEM_SURFACE =
  'position:fixed;z-index:2147483647;display:flex;color-scheme:light dark;background:Canvas;color:CanvasText;font:15px/1.35 system-ui,sans-serif;';

export const PLAIN_BUTTON =
  'min-width:48px;min-height:48px;border:0;background:none;color:inherit;font:inherit;cursor:pointer;';
