import {companySchema, routes} from '@companion/contract';
import {Erp, lookUp, type Rules, type Target} from './erp';
import {bodyOf} from './replies';
import {alertRules} from './rules/alerts';
import {approvalRules} from './rules/approvals';
import {basicRules} from './rules/basics';
import {companyRules} from './rules/company';
import {decisionRules} from './rules/decisions';
import {fileRules} from './rules/files';
import {formRules} from './rules/forms';
import {requestRules} from './rules/requests';
import {searchRules} from './rules/search';
import {submissionRules} from './rules/submissions';
import {demand, reasonOf, skip, Skipped, type Verdict} from './verdict';

const signedInRules: Rules = {
  ...basicRules,
  ...approvalRules,
  ...searchRules,
  ...fileRules,
  ...requestRules,
  ...formRules,
  ...alertRules,
  ...decisionRules,
  ...submissionRules,
};

/** Besides these, `company` and `profile` always run, because the rest depend on them. */
export const RULE_NAMES = Object.keys({...companyRules, ...signedInRules});

async function judge(
  rule: string,
  attempt: () => Promise<string>,
): Promise<Verdict> {
  try {
    return {rule, outcome: 'pass', reason: await attempt()};
  } catch (error) {
    const outcome = error instanceof Skipped ? 'skip' : 'fail';
    return {rule, outcome, reason: reasonOf(error)};
  }
}

/** Tries the rules in turn, and hands over each verdict as it is reached. */
export async function checkErp(
  target: Target,
  report: (verdict: Verdict) => void,
  only: readonly string[] = RULE_NAMES,
) {
  async function run(rules: Rules, erp: Erp | undefined, needs: string) {
    for (const [name, rule] of Object.entries(rules)) {
      if (only.includes(name)) {
        report(await judge(name, () => rule(erp ?? skip(`it needs ${needs}`))));
      }
    }
  }

  let found: Erp | undefined;
  report(
    await judge('company', async () => {
      const code = target.code.trim().toUpperCase();
      const company = bodyOf(await lookUp(target, code), companySchema);
      demand(company.mobileEnabled, 'mobileEnabled is false');
      found = new Erp(target, company);
      return `${code} is ${company.name}, at ${company.apiBaseUrl}`;
    }),
  );
  await run(companyRules, found, 'the company record');

  let signedIn: Erp | undefined;
  report(
    await judge('profile', async () => {
      const erp = found ?? skip('it needs the company record');
      demand(target.token, 'set ERP_TOKEN to an employee’s access token');
      const profile = await erp.ask(routes.getProfile);
      erp.profile = profile;
      signedIn = erp;
      return `the token belongs to ${profile.displayName}`;
    }),
  );
  await run(signedInRules, signedIn, 'the profile');
}
