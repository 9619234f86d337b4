import escapeHtml from 'escape-html';
import type {FastifyReply} from 'fastify';

const STYLE = `
:root{color-scheme:light dark;--page:#F8F9FA;--card:#fff;--text:#26263A;--soft:#5A5A7C;--tint:#ECEBFE;--ink:#5550E6}
@media(prefers-color-scheme:dark){:root{--page:#14141C;--card:#22222E;--text:#F1F1F6;--soft:#B5B5C8;--tint:#34325E;--ink:#BDBBFD}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--text);font:16px/1.4 system-ui,sans-serif}
main{max-width:420px;min-height:100vh;margin:auto;padding:32px 24px;display:flex;flex-direction:column;justify-content:center}
svg{width:56px;height:56px}
h1{margin:20px 0 6px;font-size:26px;line-height:1.2;letter-spacing:-.02em}
p{margin:0;color:var(--soft)}`;

const LOGO = `<svg viewBox="0 0 56 56" aria-hidden="true"><rect width="56" height="56" rx="14" fill="#6C67FA"/><path d="m16 29 9 9 16-19" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/></svg>`;

/** The heading is text. The body is HTML, in which the caller escapes all text. */
export const page = (
  heading: string,
  body: string,
  style = '',
) => `<!doctype html>
<html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<link rel="icon" href="data:,"><title>${escapeHtml(heading)}</title><style>${STYLE}${style}</style>
<main>${LOGO}<h1>${escapeHtml(heading)}</h1>${body}</main></html>`;

export const troublePage = (text: string) =>
  page('Sign-in did not work', `<p>${escapeHtml(text)}</p>`);

export const errorPage = (cause: string) =>
  troublePage(`Close this page and sign in again (${cause}).`);

export const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'self'",
  'X-Frame-Options': 'SAMEORIGIN',
};

export const sendPage = (reply: FastifyReply, html: string) =>
  reply.headers(PAGE_HEADERS).send(html);
