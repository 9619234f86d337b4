import {sumAmounts, type FiledRequest} from '@companion/contract';

/** What was approved of a claim whose lines did not all end the same way. Undefined for any other request. */
export function partialApprovalOf({kind, payload}: FiledRequest) {
  if (kind !== 'expense') {
    return undefined;
  }
  const {lines, currency, total} = payload;
  const approved = lines.filter(({status}) => status === 'approved');
  const others = lines.filter(({status}) => status && status !== 'approved');
  return approved.length > 0 && others.length > 0
    ? {amount: sumAmounts(approved.map(({amount}) => amount)), total, currency}
    : undefined;
}
