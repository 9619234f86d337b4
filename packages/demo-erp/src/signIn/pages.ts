import {type AccountName, COMPANY_NAME, EMPLOYEES} from '../erp/accounts';

const STYLE = `
:root{color-scheme:light dark;--page:#F8F9FA;--card:#fff;--text:#26263A;--soft:#5A5A7C;--tint:#ECEBFE;--ink:#5550E6}
@media(prefers-color-scheme:dark){:root{--page:#14141C;--card:#22222E;--text:#F1F1F6;--soft:#B5B5C8;--tint:#34325E;--ink:#BDBBFD}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--text);font:16px/1.4 system-ui,sans-serif}
main{max-width:420px;min-height:100vh;margin:auto;padding:32px 24px;display:flex;flex-direction:column;justify-content:center}
svg{width:56px;height:56px}
h1{margin:20px 0 6px;font-size:26px;line-height:1.2;letter-spacing:-.02em}
p{margin:0;color:var(--soft)}
form{display:grid;gap:12px;margin:28px 0}
.account{position:relative;display:grid;grid-template-columns:48px 1fr;column-gap:14px;align-items:center;padding:16px;border-radius:14px;background:var(--card);box-shadow:0 1px 2px #14143c14,0 4px 14px #14143c0f}
.account:hover{box-shadow:0 0 0 2px #6C67FA}
.account:active{background:var(--tint)}
.initials{grid-row:span 2;display:grid;place-items:center;height:48px;border-radius:50%;background:var(--tint);color:var(--ink);font-weight:700}
button{padding:0;border:0;outline:0;background:none;color:inherit;font:inherit;font-size:18px;font-weight:700;text-align:start;cursor:pointer}
button::after{content:"";position:absolute;inset:0;border-radius:14px}
button:focus-visible::after{outline:3px solid var(--ink);outline-offset:2px}
.account p,.note{font-size:14px}`;

const LOGO = `<svg viewBox="0 0 56 56" aria-hidden="true"><rect width="56" height="56" rx="14" fill="#6C67FA"/><path d="M19 15v26M37 15v26M19 29c6-7 12 5 18-2" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round"/></svg>`;

const page = (heading: string, body: string) => `<!doctype html>
<html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<link rel="icon" href="data:,"><title>${heading}</title><style>${STYLE}</style>
<main>${LOGO}<h1>${heading}</h1>${body}</main></html>`;

const CHOICES: [AccountName, label: string, about: string][] = [
  ['approver', 'Approver', 'decides documents'],
  ['employee', 'Employee', 'files requests'],
  ['inactive', 'Inactive account', 'has left the company'],
];

const choices = CHOICES.map(([account, label, about]) => {
  const name = EMPLOYEES[account].displayName;
  return `<div class="account">
<span class="initials" aria-hidden="true">${name.replace(/[^A-Z]/g, '')}</span>
<button name="account" value="${account}" aria-describedby="${account}">${label}</button>
<p id="${account}">${name} ${about}</p></div>`;
});

export const LOGIN_PAGE = page(
  COMPANY_NAME,
  `<p>Choose an account to sign in with.</p>
<form method="post">${choices.join('')}</form>
<p class="note">This is the demo’s login page. Your company’s own would ask for a password here.</p>`,
);

const escaped = (text: string) =>
  text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`);

export const errorPage = (cause: string) =>
  page(
    'Sign-in did not work',
    `<p>Close this page and sign in again (${escaped(cause)}).</p>`,
  );
