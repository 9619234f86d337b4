import Big from 'big.js';
import {REASONS} from '@companion/contract';
import {COLLEAGUES} from '../erp/accounts';
import {
  asItem,
  documentFor,
  routeDocument,
  statusAfter,
} from '../erp/documents';
import {Refusal} from '../erp/refusal';
import {decideStep, withdraw, workflowOfDocument} from '../erp/workflow';
import {clockOf, type RoutedDocument, type World} from '../erp/world';
import {incomingDocument} from '../seed/documents';
import type {Parsed} from './commands';

type Content = Parsed<'routeDocument'>;

function rewrite(document: RoutedDocument, {pdf, ...content}: Content) {
  const {amount, lines, subject, docType} = {...document, ...content};
  // A total that is given without lines must still be the sum of them.
  if (content.amount !== undefined && !content.lines) {
    document.lines = amount ? [{description: subject ?? docType, amount}] : [];
  } else {
    document.lines = lines;
  }
  Object.assign(document, content);
  if (pdf !== undefined) {
    document.pdf = pdf === null ? null : Buffer.from(pdf, 'base64');
  }
}

/** What a requester might do to a document after sending it. */
function amendment({amount, lines, fields, revision}: RoutedDocument): Content {
  if (!amount) {
    const label = `Amendment ${revision}`;
    return {fields: [...fields, {label, value: 'Details corrected.'}]};
  }
  const decimals = amount.split('.')[1]?.length ?? 0;
  const extra = Big(amount).div(10).round().plus(1).toFixed(decimals);
  return {
    amount: Big(amount).plus(extra).toFixed(decimals),
    lines: [...lines, {description: 'Additional charges', amount: extra}],
  };
}

export function documentCommands(world: World, origin: string) {
  const acting =
    <Input extends {id: string}>(
      act: (document: RoutedDocument, input: Omit<Input, 'id'>) => void,
    ) =>
    ({id, ...input}: Input) => {
      const document = documentFor(world, 'approver', id);
      act(document, input);
      return asItem(document, origin);
    };

  const routeAt = (time: number, content: Content) => {
    const document = incomingDocument(++world.lastNumber, time);
    rewrite(document, content);
    routeDocument(world, document);
    return asItem(document, origin);
  };

  return {
    document: acting(() => {}),
    routeDocument: (content: Content) =>
      routeAt(clockOf(world).getTime(), content),
    routeDocuments({count, ...content}: Parsed<'routeDocuments'>) {
      const time = clockOf(world).getTime();
      return Array.from({length: count}, () => routeAt(time, content));
    },
    changeDocument: acting<Parsed<'changeDocument'>>((document, content) => {
      const isGiven = Object.keys(content).length > 0;
      rewrite(document, isGiven ? content : amendment(document));
      document.revision++;
    }),
    decideElsewhere: acting<Parsed<'decideElsewhere'>>(
      (document, {action, comment, by = COLLEAGUES.deputy}) => {
        if (document.status !== 'pending') {
          const detail = `It is already ${document.status}.`;
          throw new Refusal(409, REASONS.alreadyDecided, detail);
        }
        const verdict = {status: statusAfter(action), comment, by} as const;
        decideStep(world, workflowOfDocument(world, document), verdict);
      },
    ),
    decideLaterStep: acting<Parsed<'decideLaterStep'>>(
      (document, {action, comment}) => {
        if (document.status === 'pending') {
          throw new Refusal(409, 'notReached', 'It waits for the Approver.');
        }
        const verdict = {status: statusAfter(action), comment} as const;
        decideStep(world, workflowOfDocument(world, document), verdict);
      },
    ),
    withdrawDocument: acting(document =>
      withdraw(world, workflowOfDocument(world, document)),
    ),
  };
}
