import {page} from '@companion/server/signIn';
import {type AccountName, COMPANY_NAME, EMPLOYEES} from '../erp/accounts';

const STYLE = `
form{display:grid;gap:12px;margin:28px 0}
.account{position:relative;display:grid;grid-template-columns:48px 1fr;column-gap:14px;align-items:center;padding:16px;border-radius:14px;background:var(--card);box-shadow:0 1px 2px #14143c14,0 4px 14px #14143c0f}
.account:hover{box-shadow:0 0 0 2px #6C67FA}
.account:active{background:var(--tint)}
.initials{grid-row:span 2;display:grid;place-items:center;height:48px;border-radius:50%;background:var(--tint);color:var(--ink);font-weight:700}
button{padding:0;border:0;outline:0;background:none;color:inherit;font:inherit;font-size:18px;font-weight:700;text-align:start;cursor:pointer}
button::after{content:"";position:absolute;inset:0;border-radius:14px}
button:focus-visible::after{outline:3px solid var(--ink);outline-offset:2px}
.account p,.note{font-size:14px}`;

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
  STYLE,
);
