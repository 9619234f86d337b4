import {formatAmount} from '@companion/contract';
import Big from 'big.js';
import {readAttachments} from '../attachments';
import {fields} from '../Client';
import {htmlToText} from '../html';
import {noneIfForbidden} from '../http';
import {MESSAGE, type MessageRow, threadReader} from '../thread';
import {GROUPS, hasGroup, MODELS, type Session} from '../user';
import {
  CURRENCY,
  type CurrencyRow,
  formatDate,
  inZone,
  NAMED,
  type Named,
  type Optional,
  toDecimal,
  toInstant,
  USER,
} from '../values';
import {identify, labelled, type OdooDocument} from '../documents/document';
import {type OrderState, readOrderSubtypes, routingOf} from './routing';

interface LineRow {
  name: string;
  display_type: Optional<string>;
  product_qty: number;
  product_uom_id: Optional<Named>;
  price_unit: number;
  discount: number;
  price_subtotal: number;
}

interface OrderRow extends OrderState {
  id: number;
  name: string;
  partner_id: Named;
  partner_ref: Optional<string>;
  origin: Optional<string>;
  company_id: Named;
  payment_term_id: Optional<Named>;
  note: Optional<string>;
  date_order: string;
  date_planned: Optional<string>;
  currency_id: CurrencyRow;
  amount_tax: number;
  amount_total: number;
  order_line: LineRow[];
  message_ids: MessageRow[];
}

const ORDER = fields(
  'name state partner_ref origin note date_order date_planned date_approve create_date write_date amount_tax amount_total',
  {
    partner_id: NAMED,
    user_id: USER,
    create_uid: USER,
    company_id: NAMED,
    payment_term_id: NAMED,
    currency_id: CURRENCY,
    order_line: fields(
      'name display_type product_qty price_unit discount price_subtotal',
      {product_uom_id: NAMED},
    ),
    message_ids: MESSAGE,
  },
);

function toLine(line: LineRow, currency: CurrencyRow) {
  if (line.display_type) {
    return {description: line.name};
  }
  const unit = line.product_uom_id
    ? ` ${line.product_uom_id.display_name}`
    : '';
  const price = formatAmount(Big(line.price_unit).round(6).toFixed());
  const discount = line.discount ? `, less ${line.discount}%` : '';
  return {
    description: line.name,
    detail: `${Big(line.product_qty).round(6)}${unit} × ${price}${discount}`,
    amount: toDecimal(line.price_subtotal, currency),
  };
}

function contentOf(order: OrderRow, timeZone: string): OdooDocument['content'] {
  const currency = order.currency_id;
  const [first, ...others] = order.order_line.filter(
    line => !line.display_type,
  );
  const more = others.length ? ` and ${others.length} more` : '';
  const goods = first ? `: ${first.name.split('\n')[0]}${more}` : '';
  const taxes = order.amount_tax
    ? [{description: 'Taxes', amount: toDecimal(order.amount_tax, currency)}]
    : [];
  return {
    docType: 'Purchase order',
    category: 'purchase',
    docNumber: order.name,
    subject: `${order.partner_id.display_name}${goods}`,
    supplierName: order.partner_id.display_name,
    amount: toDecimal(order.amount_total, currency),
    currency: currency.name,
    fields: labelled({
      Supplier: order.partner_id.display_name,
      'Supplier’s reference': order.partner_ref,
      Buyer: order.user_id && order.user_id.name,
      Company: order.company_id.display_name,
      Source: order.origin,
      'Expected arrival':
        order.date_planned &&
        formatDate(inZone(order.date_planned, timeZone).toFormat('yyyy-MM-dd')),
      'Payment terms':
        order.payment_term_id && order.payment_term_id.display_name,
      Terms: htmlToText(order.note),
    }),
    lines: [...order.order_line.map(line => toLine(line, currency)), ...taxes],
  };
}

/** Orders raise no activity: one that needs approval waits for every purchase manager. */
export async function readOrders(session: Session, ids: number[]) {
  const {odoo, user} = session;
  const [orders, attachmentsOf, isManager, threadOf, subtypes] =
    await Promise.all([
      odoo
        .search<OrderRow>(MODELS.order, [['id', 'in', ids]], ORDER)
        .catch(noneIfForbidden),
      readAttachments(session, MODELS.order, ids),
      hasGroup(session, GROUPS.purchaseManager),
      threadReader(session),
      readOrderSubtypes(session),
    ]);
  return orders.flatMap((order): OdooDocument[] => {
    // Anything written that is not a note is correspondence with the supplier.
    const thread = threadOf(order.message_ids).filter(
      ({type, isNote}) => type !== 'written' || isNote,
    );
    const routing = routingOf(order, thread, subtypes, {
      id: user.partnerId,
      isManager,
    });
    if (!routing) {
      return [];
    }
    const deadline = toInstant(order.date_order);
    return [
      {
        ...identify('order', order.id),
        ...routing,
        content: contentOf(order, user.timeZone),
        attachments: attachmentsOf(order.id),
        thread,
        editedAt: order.write_date,
        // Odoo's order deadline is the moment of creation unless the buyer set one.
        dueAt: deadline > routing.submittedAt ? deadline : undefined,
        actions: isManager ? ['approve', 'reject', 'ask'] : [],
      },
    ];
  });
}
