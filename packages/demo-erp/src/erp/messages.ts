import {randomUUID} from 'node:crypto';
import type {Message} from '@companion/contract';
import {raiseAlert} from './alerts';
import {titleOf} from './requestDocument';
import {markWorkflowChanged, type Workflow} from './workflow';
import {nowIn, type World} from './world';

/** Adds a message to the thread that a document and its request share, and alerts the other side. */
export function postMessage(
  world: World,
  workflow: Workflow,
  message: Omit<Message, 'id' | 'sentAt'>,
) {
  const {document, request, requester} = workflow;
  const {kind, authorName} = message;
  const text = message.text.trim();
  const thread = [
    ...((request ?? document)?.messages ?? []),
    {...message, text, id: randomUUID(), sentAt: nowIn(world)},
  ];
  for (const side of [document, request]) {
    if (side) {
      side.messages = thread;
    }
  }
  markWorkflowChanged(world, workflow);

  const body = [authorName, text].filter(Boolean).join(': ');
  if (kind === 'question' && request) {
    raiseAlert(world, requester, {
      kind: 'questionAsked',
      refId: request.id,
      title: `Question about ${titleOf(request)}`,
      body,
    });
  } else if (kind !== 'question' && document?.status === 'pending') {
    const isAnswer = kind === 'answer';
    raiseAlert(world, 'approver', {
      kind: isAnswer ? 'questionAnswered' : 'reminder',
      refId: document.id,
      title: `${isAnswer ? 'Answer' : 'Reminder'} about ${document.docNumber}`,
      body,
    });
  }
}
