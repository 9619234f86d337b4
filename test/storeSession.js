import {companyRoute, fillPath, routes} from '@companion/contract';
import {safeName} from '@companion/core';
import {openSavedSession} from '../packages/core/src/session/savedSession';

const COMPANY_CODE = 'DEMO';

async function getJson(url, headers) {
  const response = await fetch(url, {headers});
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}.`);
  }
  return response.json();
}

/** Leaves on the phone what a sign-in to the demo ERP stores. */
export async function storeSession(erp, account) {
  const [company, tokens, saved] = await Promise.all([
    getJson(
      `${erp.origin}/resolver${fillPath(companyRoute, {code: COMPANY_CODE})}`,
    ),
    erp.tokens(account),
    openSavedSession(),
  ]);
  const employee = await getJson(
    company.apiBaseUrl + fillPath(routes.getProfile),
    {authorization: `Bearer ${tokens.access_token}`},
  );
  saved.set('lookupKey', COMPANY_CODE);
  saved.set('company', company);
  saved.set('employee', employee);
  await saved.writeTokens(safeName(company.code, employee.id), {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    expiresAt: Date.now() + tokens.expires_in * 1000,
  });
}
