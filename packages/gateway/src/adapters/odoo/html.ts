import escapeHtml from 'escape-html';
import {compile} from 'html-to-text';

export const textToHtml = (text: string) =>
  `<p>${escapeHtml(text).replace(/\r?\n/g, '<br>')}</p>`;

const convert = compile({
  wordwrap: false,
  selectors: [
    {selector: 'a', format: 'inline'},
    {selector: 'img', format: 'skip'},
  ],
});

export const htmlToText = (html: string | false) => convert(html || '').trim();
