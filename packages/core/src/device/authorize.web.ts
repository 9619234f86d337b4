import {Buffer} from 'buffer';
import {element, PLAIN_BUTTON, SYSTEM_SURFACE} from './systemUi.web';
import type {Authorize} from './types';

const base64Url = (bytes: Uint8Array) =>
  Buffer.from(bytes)
    .toString('base64')
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');

const randomText = () => base64Url(crypto.getRandomValues(new Uint8Array(32)));

async function challengeFor(verifier: string) {
  const bytes = new TextEncoder().encode(verifier);
  return base64Url(
    new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
  );
}

/** Resolves to what the callback page was called with, or to undefined on Cancel. */
function showLoginPage(page: URL, state: string) {
  const cancel = element(
    'button',
    {style: `${PLAIN_BUTTON}align-self:flex-start;padding:0 16px`},
    'Cancel',
  );
  const sheet = element(
    'dialog',
    {
      'aria-label': 'Sign in',
      style: `${SYSTEM_SURFACE}inset:0;width:100%;height:100%;max-width:none;max-height:none;margin:0;padding:0;border:0;flex-direction:column`,
    },
    cancel,
    element('iframe', {
      title: 'Sign in',
      src: page.href,
      style: 'flex:1;width:100%;border:0;border-top:1px solid #8884',
    }),
  );
  const channel = new BroadcastChannel('companion-sign-in');
  document.body.append(sheet);
  sheet.showModal();

  return new Promise<URLSearchParams | undefined>(resolve => {
    cancel.onclick = sheet.onclose = () => resolve(undefined);
    channel.onmessage = ({data}: MessageEvent<string>) => {
      const answer = new URL(data).searchParams;
      // Other tabs may be signing in on the same channel.
      if (answer.get('state') === state) {
        resolve(answer);
      }
    };
  }).finally(() => {
    channel.close();
    sheet.close();
    sheet.remove();
  });
}

export const authorize: Authorize = async settings => {
  const redirectUri = `${location.origin}/app/callback.html`;
  const codeVerifier = randomText();
  const state = randomText();
  const page = new URL(settings.authorizationEndpoint);
  Object.entries({
    prompt: 'login',
    ...settings.parameters,
    response_type: 'code',
    client_id: settings.clientId,
    redirect_uri: redirectUri,
    scope: settings.scopes.join(' '),
    state,
    nonce: randomText(),
    code_challenge: await challengeFor(codeVerifier),
    code_challenge_method: 'S256',
  }).forEach(([name, value]) => page.searchParams.set(name, value));

  const answer = await showLoginPage(page, state);
  if (!answer) {
    return {outcome: 'cancelled'};
  }
  if (answer.get('error') === 'access_denied') {
    return {
      outcome: 'denied',
      description: answer.get('error_description') ?? '',
    };
  }
  const code = answer.get('code');
  if (!code) {
    throw new Error(`The login page answered "${answer.get('error')}".`);
  }
  const issuer = answer.get('iss') ?? undefined;
  return {outcome: 'granted', code, codeVerifier, redirectUri, issuer};
};
