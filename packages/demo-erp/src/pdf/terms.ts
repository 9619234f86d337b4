type Clause = [heading: string, text: string];

// prettier-ignore
const BY_TYPE: Record<string, {title: string; clauses: Clause[]}> = {
  'Purchase order': {
    title: 'Terms of purchase',
    clauses: [
      ['Acceptance', 'This order binds the company once every approver has signed it. The supplier confirms it in writing within five working days.'],
      ['Delivery', 'Goods are delivered to the address on the first page on a working day between 08:00 and 16:00. Each delivery note quotes the order number.'],
      ['Inspection', 'The company has ten working days to inspect the goods. Anything damaged or not as ordered is collected and replaced at the supplier’s cost.'],
      ['Prices', 'Prices are fixed and include packing, carriage and insurance. A change needs a new revision of this order.'],
      ['Payment', 'Invoices quote the order number and are paid on the terms shown, counted from the later of delivery and receipt of the invoice.'],
      ['Warranty', 'The supplier repairs or replaces any part that fails within 24 months of delivery.'],
    ],
  },
  'Supplier invoice': {
    title: 'Checks before payment',
    clauses: [
      ['Order', 'Accounts payable has matched this invoice to the order that it quotes, line by line.'],
      ['Delivery', 'The cost centre has confirmed that the goods or services were received in full.'],
      ['Bank details', 'Payment goes to the account held in the supplier’s record, whatever account an invoice names.'],
      ['Payment', 'Once approved, the invoice joins the last weekly payment run before its due date.'],
      ['Disputes', 'A rejected invoice goes back to the supplier with the approver’s comment.'],
    ],
  },
  'Expense claim': {
    title: 'Declaration',
    clauses: [
      ['Purpose', 'I paid these costs myself, on the company’s business, and have not claimed them from anyone else.'],
      ['Receipts', 'I will keep the original receipts for twelve months and show them on request.'],
      ['Currency', 'Costs in another currency are repaid at the rate of the day on which they were paid.'],
      ['Repayment', 'An approved claim is repaid with the next salary.'],
    ],
  },
};

export const termsOf = (docType: string) =>
  BY_TYPE[docType] ?? {title: 'Sign-off', clauses: []};
