import Big from 'big.js';
import {REASONS} from '@companion/contract';
import {Refusal} from '@companion/server';
import {APPROVER_NAME, COLLEAGUES} from '../erp/accounts';
import {markChanged} from '../erp/changes';
import {
  documentFor,
  routeDocument,
  snapshotOf,
  statusAfter,
} from '../erp/documents';
import {postMessage} from '../erp/messages';
import {asItem} from '../erp/presentation';
import {advanceTrail, openTrail} from '../erp/trail';
import {decideStep, withdraw, workflowOfDocument} from '../erp/workflow';
import {clockOf, nowIn, type RoutedDocument, type World} from '../erp/world';
import {incomingDocument} from '../seed/documents';
import type {Parsed} from './commands';

type Content = Parsed<'routeDocument'>;

function rewrite(document: RoutedDocument, {pdf, files, ...content}: Content) {
  const {amount, subject, docType} = {...document, ...content};
  // A total that is given without lines must still be the sum of them.
  if (content.amount !== undefined && !content.lines) {
    document.lines = amount ? [{description: subject ?? docType, amount}] : [];
  }
  Object.assign(document, content);
  if (content.steps) {
    document.ownOrder =
      content.steps.findIndex(({status}) => status === 'waiting') + 1;
  }
  if (files) {
    document.files = files.map(({base64, ...file}) => ({
      ...file,
      content: Buffer.from(base64, 'base64'),
    }));
  }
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
      return asItem({world, origin}, world.documents.get(id) ?? document);
    };

  const routeAt = (time: number, content: Content) => {
    const document = incomingDocument(++world.lastNumber, time);
    rewrite(document, content);
    routeDocument(world, document);
    return asItem({world, origin}, document);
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
      markChanged(world, document.id);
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
    routeAgain: acting(document => {
      const at = nowIn(world);
      const {steps} = document;
      while (steps.some(({status}) => status === 'waiting')) {
        advanceTrail(steps, {status: 'approved', at});
      }
      steps.push(
        ...openTrail([APPROVER_NAME], at).map(step => ({
          ...step,
          order: steps.length + 1,
        })),
      );
      routeDocument(world, {
        ...document,
        ownOrder: steps.length,
        routedAt: at,
        status: 'pending',
        documentStatus: 'pending',
        decidedAt: null,
      });
    }),
    removeDocument: acting(({id}) => {
      world.documents.delete(id);
      markChanged(world, id);
    }),
    answerQuestion: acting<Parsed<'answerQuestion'>>((document, {text}) =>
      postMessage(world, workflowOfDocument(world, document), {
        kind: 'answer',
        authorName: document.requesterName,
        text,
      }),
    ),
    lagPending({lagging}: Parsed<'lagPending'>) {
      world.replica = lagging
        ? {
            documents: new Map(
              Array.from(world.documents, ([id, row]) => [id, snapshotOf(row)]),
            ),
            changes: new Map(world.changes),
            lastChange: world.lastChange,
          }
        : undefined;
    },
  };
}
