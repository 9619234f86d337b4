import {useState} from 'react';
import {currentStep} from '@companion/contract';
import {office, type PanelProps} from './useOffice';

const ACTIONS = [
  ['Approve', 'approve'],
  ['Reject', 'reject'],
] as const;

export function Requests({state, act}: PanelProps) {
  const [comment, setComment] = useState('');
  const newestFirst = [...state.pendingRequests].sort((one, other) =>
    other.submittedAt.localeCompare(one.submittedAt),
  );

  return (
    <section aria-labelledby="requests">
      <header>
        <h2 id="requests">Pending requests</h2>
        <span className="count">{newestFirst.length}</span>
        <label>
          Comment
          <input
            value={comment}
            onChange={event => setComment(event.target.value)}
          />
        </label>
      </header>
      <ul>
        {newestFirst.map(({id, title, account, steps, status}) => (
          <li key={id}>
            <div>
              <b>{title}</b>
              <p>
                From the {account} · waiting for{' '}
                {currentStep(steps, status)?.approverName}
              </p>
            </div>
            <button
              aria-label={`Ask: ${title}, from the ${account}`}
              onClick={() =>
                act(async () => {
                  await office.askRequester({
                    id,
                    text: comment.trim() || 'Could you say a little more?',
                  });
                  return `The ${account} was asked about ${title}.`;
                })
              }>
              Ask
            </button>
            {ACTIONS.map(([label, action]) => (
              <button
                key={action}
                aria-label={`${label}: ${title}, from the ${account}`}
                onClick={() =>
                  act(async () => {
                    const decided = await office.decideRequest({
                      id,
                      action,
                      comment,
                    });
                    return `${title} was ${decided.status} by ${decided.decidedBy}.`;
                  })
                }>
                {label}
              </button>
            ))}
          </li>
        ))}
        {newestFirst.length === 0 && (
          <li>None is pending. Submit one in the app.</li>
        )}
      </ul>
    </section>
  );
}
