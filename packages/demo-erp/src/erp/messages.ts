import {randomUUID} from 'node:crypto';
import type {Message} from '@companion/contract';
import {questionAlert, requesterMessageAlert} from '@companion/server';
import {raiseAlert} from './alerts';
import {markWorkflowChanged, type Workflow} from './workflow';
import {nowIn, type World} from './world';

/** Adds a message to the thread that a document and its request share, and alerts the other side. */
export function postMessage(
  world: World,
  workflow: Workflow,
  message: Omit<Message, 'id' | 'sentAt'>,
) {
  const {document, request, requester} = workflow;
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

  const said = {...message, text};
  if (message.kind === 'question' && request) {
    raiseAlert(world, requester, questionAlert(request, said));
  } else if (message.kind !== 'question' && document?.status === 'pending') {
    raiseAlert(world, 'approver', requesterMessageAlert(document, said));
  }
}
