import type Provider from 'oidc-provider';
import {foldForSearch} from '@companion/contract';
import {grantLogin} from '@companion/server/signIn';
import type {Credential} from '../adapters/Adapter';
import {
  ErpRefusal,
  ErpUnavailable,
  LockedOut,
  SessionEnded,
  WrongCredentials,
} from '../adapters/errors';
import type {Gateway} from '../Gateway';
import {prepareFirstList} from '../lists/listApprovals';
import {createAttemptLimits} from './attempts';
import {TooManyAttempts} from './limiter';
import type {LoginForm} from './pages';
import {startSession} from './sessions';

/** What the page carries, encrypted, from the password to the code. */
interface Ticket {
  login: string;
  challenge: Credential;
}

interface Attempt {
  /** The provider's id for this visit to the page. */
  uid: string;
  address: string;
  fields: URLSearchParams;
}

type Outcome =
  | {granted: Awaited<ReturnType<typeof grantLogin>>}
  | {form: LoginForm; status: number; problem?: string};

const WRONG = {
  password: 'The login or password is wrong, or the account is closed.',
  code: 'That code is wrong or has expired.',
  key: 'That API key is wrong or has expired.',
};

function formIn(fields: URLSearchParams): LoginForm {
  const step = fields.get('step');
  if (step === 'code') {
    return {step, ticket: fields.get('ticket') ?? ''};
  }
  return step === 'key'
    ? {step}
    : {step: 'password', login: fields.get('login')?.trim()};
}

function explain({adapter, log}: Gateway, form: LoginForm, error: unknown) {
  const answer = (status: number, problem: string) => ({form, status, problem});
  if (error instanceof WrongCredentials) {
    return answer(400, error.message || WRONG[form.step]);
  }
  if (error instanceof TooManyAttempts) {
    return answer(429, `Too many wrong attempts. ${error.advice}`);
  }
  if (error instanceof LockedOut) {
    return answer(
      429,
      `${adapter.erpName} has paused sign-ins after too many wrong attempts, which may not be yours. Try again.`,
    );
  }
  if (error instanceof ErpUnavailable) {
    log.warn({err: error}, 'The ERP is unavailable.');
    return answer(503, `${adapter.erpName} is not answering. Try again soon.`);
  }
  const afresh = {step: form.step === 'key' ? 'key' : 'password'} as const;
  if (error instanceof ErpRefusal) {
    return {...answer(403, error.message), form: afresh};
  }
  if (error instanceof SessionEnded) {
    return {...answer(400, 'That took too long. Start again.'), form: afresh};
  }
  throw error;
}

/** Handles one posting of the login page. */
export function createLogin(gateway: Gateway, provider: Provider) {
  const {adapter, keys, settings, background} = gateway;
  const limits = createAttemptLimits(gateway);

  async function askErp(form: LoginForm, {uid, address, fields}: Attempt) {
    const typed = (name: string) => fields.get(name) ?? '';
    if (form.step === 'password') {
      const {login = ''} = form;
      const password = typed('password');
      const answer = await limits.byLogin(login, {uid, address}, () =>
        adapter.signInWithPassword({login, password, address}),
      );
      return 'challenge' in answer
        ? {ticket: await keys.encrypt(uid, {login, ...answer} satisfies Ticket)}
        : answer;
    }
    if (form.step === 'key') {
      const key = typed('key').trim();
      return {credential: await adapter.signInWithKey?.({key, address})};
    }
    const ticket = await keys.decrypt<Ticket>(uid, form.ticket);
    if (!ticket) {
      throw new SessionEnded();
    }
    const {login, challenge} = ticket;
    const code = foldForSearch(typed('code')).replace(/[\s-]/g, '');
    const credential = await limits.byLogin(login, {uid, address}, async () =>
      adapter.signInWithCode?.({challenge, code, address}),
    );
    return {credential};
  }

  async function admit(first: Credential) {
    let credential = first;
    const erp = adapter.connect(first, async renewed => {
      credential = renewed;
    });
    try {
      const account = await erp.readAccount(settings.GATEWAY_GROUP);
      if (!account.isInGroup) {
        throw new ErpRefusal('Mobile access is off for your account.');
      }
      const granted = await grantLogin(provider, account.id);
      const {grantId} = granted.consent;
      await startSession(gateway, grantId, account, credential);
      prepareFirstList(gateway, grantId);
      return granted;
    } catch (error) {
      void background.run('Signing out of the ERP', () => erp.signOut());
      throw error;
    }
  }

  return async (attempt: Attempt): Promise<Outcome> => {
    const form = formIn(attempt.fields);
    try {
      const answer = await limits.byAddress(attempt.address, () =>
        askErp(form, attempt),
      );
      if ('ticket' in answer && answer.ticket) {
        return {form: {step: 'code', ticket: answer.ticket}, status: 200};
      }
      if (!answer.credential) {
        throw new ErpRefusal('That way of signing in is not offered.');
      }
      return {granted: await admit(answer.credential)};
    } catch (error) {
      return explain(gateway, form, error);
    }
  };
}
