import {
  type ApprovalItem,
  formatAmount,
  openQuestion,
} from '@companion/contract';
import {office, type PanelProps} from './useOffice';

const ACTIONS = [
  ['Change', office.changeDocument, 'has a new version'],
  ['Decide elsewhere', office.decideElsewhere, 'was approved by a deputy'],
  ['Withdraw', office.withdrawDocument, 'was withdrawn'],
] as const;

const ANSWER = [
  'Answer',
  ({id}: {id: string}) =>
    office.answerQuestion({id, text: 'Yes, that is what we agreed.'}),
  'has an answer',
] as const;

const actionsOn = ({messages}: ApprovalItem) =>
  openQuestion(messages) ? [ANSWER, ...ACTIONS] : ACTIONS;

const amountOf = ({amount, currency, subject}: ApprovalItem) =>
  amount ? formatAmount(amount, currency) : subject;

export function Documents({state, act}: PanelProps) {
  const route = async () => {
    const {docNumber} = await office.routeDocument();
    return `${docNumber} was routed to the Approver.`;
  };
  const newestFirst = [...state.pending].sort((one, other) =>
    other.routedAt.localeCompare(one.routedAt),
  );

  return (
    <section aria-labelledby="documents">
      <header>
        <h2 id="documents">Waiting for the Approver</h2>
        <span className="count">{newestFirst.length}</span>
        <button className="primary" onClick={() => act(route)}>
          Route a document
        </button>
      </header>
      <ul>
        {newestFirst.map(item => (
          <li key={item.id}>
            <div>
              <b>{item.docNumber}</b> <span>{amountOf(item)}</span>
              <p>
                {item.docType} · <bdi>{item.requesterName}</bdi>
              </p>
            </div>
            {actionsOn(item).map(([label, command, outcome]) => (
              <button
                key={label}
                aria-label={`${label}: ${item.docNumber}`}
                onClick={() =>
                  act(async () => {
                    await command({id: item.id});
                    return `${item.docNumber} ${outcome}.`;
                  })
                }>
                {label}
              </button>
            ))}
          </li>
        ))}
        {newestFirst.length === 0 && (
          <li>Nothing is waiting. Route a document.</li>
        )}
      </ul>
    </section>
  );
}
