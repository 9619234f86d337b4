import escapeHtml from 'escape-html';
import {page, SIGN_IN_DAYS} from '@companion/server/signIn';
import type {Gateway} from '../Gateway';

export type LoginForm =
  | {step: 'password'; login?: string}
  | {step: 'code'; ticket: string}
  | {step: 'key'};

const STYLE = `
:root{--line:#85859E;--error:#B3261E;--error-tint:#FCE9E7}
@media(prefers-color-scheme:dark){:root{--error:#FFB4AB;--error-tint:#4A1F1C}}
main{justify-content:flex-start;padding-top:max(32px,8vh);overflow-wrap:anywhere}
form{display:grid;gap:16px;margin:24px 0 12px}
label{display:grid;gap:6px;font-size:14px;font-weight:600}
input,button{width:100%;min-height:50px;padding:0 14px;border-radius:12px;font:16px system-ui,sans-serif}
input{border:1px solid var(--line);background:var(--card);color:inherit}
button{margin-top:4px;border:0;background:#5550E6;color:#fff;font-weight:700;cursor:pointer}
button:active{background:#433EC4}
a{padding:12px;color:var(--ink);font-weight:600;text-align:center;text-decoration:none}
:focus-visible{outline:2px solid var(--ink);outline-offset:2px}
[role=alert]{padding:12px 14px;border-radius:12px;background:var(--error-tint);color:var(--error)}
.help{margin-top:12px;font-size:14px;text-align:center}`;

const field = (label: string, name: string, attributes: string) =>
  `<label>${label}<input name="${name}" required autocapitalize="none" autocorrect="off" spellcheck="false" ${attributes}></label>`;

const link = (step: LoginForm['step'], text: string) =>
  `<a href="?step=${step}">${text}</a>`;

function partsOf({adapter}: Gateway, form: LoginForm) {
  const erp = escapeHtml(adapter.erpName);
  switch (form.step) {
    case 'password':
      return {
        intro: `Sign in with your ${erp} account.`,
        fields:
          field(
            'Email or login',
            'login',
            `inputmode="email" autocomplete="username" value="${escapeHtml(form.login ?? '')}"`,
          ) +
          field(
            'Password',
            'password',
            `type="password" autocomplete="current-password"${form.login ? ' autofocus' : ''}`,
          ),
        other: adapter.signInWithKey ? link('key', 'Use an API key') : '',
      };
    case 'code':
      return {
        intro: 'Enter the code from your authenticator app.',
        fields:
          `<input type="hidden" name="ticket" value="${escapeHtml(form.ticket)}">` +
          field(
            'Code',
            'code',
            'inputmode="numeric" autocomplete="one-time-code" autofocus',
          ),
        other: link('password', 'Start again'),
      };
    case 'key':
      return {
        intro: `If you have no ${erp} password, create an API key in your ${erp} account and paste it here.`,
        fields: field('API key', 'key', 'type="password" autocomplete="off"'),
        other: link('password', 'Use a password'),
      };
  }
}

const accessLine = ({adapter}: Gateway) =>
  `<p class="help">The Approvals app will be able to act as you in ${escapeHtml(adapter.erpName)} for up to ${SIGN_IN_DAYS} days, or until you sign out.</p>`;

const helpLine = ({settings: {GATEWAY_HELP_CONTACT: contact}}: Gateway) =>
  contact ? `<p class="help">Help: ${escapeHtml(contact)}</p>` : '';

export function loginPage(gateway: Gateway, form: LoginForm, problem?: string) {
  const {intro, fields, other} = partsOf(gateway, form);
  const alert = problem ? `<p role="alert">${escapeHtml(problem)}</p>` : '';
  return page(
    gateway.settings.GATEWAY_COMPANY_NAME,
    `<p>${intro}</p>
<form method="post">${alert}<input type="hidden" name="step" value="${form.step}">${fields}<button>Sign in</button></form>
${other}${accessLine(gateway)}${helpLine(gateway)}`,
    STYLE,
  );
}

export const accessOffPage = (gateway: Gateway) =>
  page(
    gateway.settings.GATEWAY_COMPANY_NAME,
    `<p>Mobile access is switched off.</p>${helpLine(gateway)}`,
    STYLE,
  );
