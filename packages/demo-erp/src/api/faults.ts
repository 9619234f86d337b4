import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {REASONS} from '@companion/contract';
import {Refusal, sendProblem} from '@companion/server';
import {asItem} from '../erp/presentation';
import {clockOf} from '../erp/world';
import type {CallName, Fault} from '../office/commands';
import type {LoggedCall} from '../office/results';
import {type Erp, originOf} from './erp';
import {drop} from './network';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Marks a call from the app that is not one of the contract's routes. Both are logged, and can be delayed, dropped or spoilt. */
    call?: CallName;
  }
}

const PORTAL_PAGE =
  '<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms to get online</h1>';

const pause = (ms: number) =>
  ms > 0 ? new Promise(resolve => setTimeout(resolve, ms)) : undefined;

function refuse(
  {world}: Erp,
  reply: FastifyReply,
  {status, reason, detail, retryAfter}: Extract<Fault, {kind: 'status'}>,
) {
  const {request} = reply;
  const {call} = request.routeOptions.config;
  if (retryAfter !== undefined) {
    reply.header('Retry-After', retryAfter);
  }
  if (call === 'token') {
    const error = status < 429 ? 'invalid_grant' : 'temporarily_unavailable';
    return reply.code(status).send({error: reason ?? error});
  }
  const {id = ''} = request.params as {id?: string};
  const document = status === 409 ? world.documents.get(id) : undefined;
  return sendProblem(
    reply,
    new Refusal(
      status,
      reason ?? (status === 409 ? REASONS.alreadyDecided : 'fault'),
      detail ?? 'The ERP could not do that.',
      {item: document && asItem({world, origin: originOf(request)}, document)},
    ),
  );
}

function withMalformedRow(body: Buffer) {
  const page = JSON.parse(body.toString()) as {items?: object[]};
  const items = page.items?.map((row, index) =>
    index === 0 ? {...row, id: null} : row,
  );
  return JSON.stringify(items ? {...page, items} : {});
}

function rewritten(
  body: Buffer,
  {fields, rowFields}: Extract<Fault, {kind: 'rewrite'}>,
) {
  const json = JSON.parse(body.toString()) as {items?: object[]};
  const items = json.items?.map(row => ({...row, ...rowFields}));
  return JSON.stringify({...json, items, ...fields});
}

const replaceHead = (
  reply: FastifyReply,
  {status, type}: Extract<Fault, {kind: 'replace'}>,
) => reply.code(status).type(type);

export function applyFaults(app: FastifyInstance, erp: Erp) {
  const {network} = erp;
  const calls = new WeakMap<
    FastifyRequest,
    {fault?: Fault; logged: LoggedCall}
  >();

  app.addHook('onRequest', async (request, reply) => {
    const {call, routeName} = request.routeOptions.config;
    const route = call ?? routeName;
    if (!route) {
      return;
    }
    if (network.offline) {
      return drop(reply);
    }
    const logged = {method: request.method, route, url: request.url};
    const fault = network.takeFault(route);
    network.record(logged);
    calls.set(request, {fault, logged});
    network.openCalls.add(reply);
    reply.raw.once('close', () => network.openCalls.delete(reply));

    await pause(network.latency / 2);
    if (reply.sent) {
      return;
    }
    switch (fault?.kind) {
      case 'loseRequest':
        network.openCalls.delete(reply);
        return drop(reply);
      case 'captivePortal':
        return reply.type('text/html').send(PORTAL_PAGE);
      case 'status':
        return refuse(erp, reply, fault);
      case 'replace':
        return fault.afterCommit
          ? undefined
          : replaceHead(reply, fault).send(fault.body);
    }
  });

  /** The body to send, once it is time; undefined if the call was lost instead. */
  async function deliver(reply: FastifyReply, payload: unknown) {
    const call = calls.get(reply.request);
    const fault = call?.fault;
    await pause(network.latency / 2 + (fault?.kind === 'delay' ? fault.ms : 0));
    if (fault?.kind === 'hold' && !reply.sent) {
      await new Promise<void>(release => network.held.push(release));
    }
    network.openCalls.delete(reply);
    if (reply.sent || !call) {
      return undefined;
    }
    if (fault?.kind === 'loseReply') {
      return drop(reply);
    }
    if (fault?.kind === 'replace') {
      replaceHead(reply, fault);
    }
    call.logged.status = reply.statusCode;
    reply.header('Date', clockOf(erp.world).toUTCString());
    reply.header('Cache-Control', 'no-store');

    const bytes = () => Buffer.from((payload ?? '') as string | Buffer);
    const firstHalf = () => bytes().subarray(0, bytes().length / 2);
    switch (fault?.kind) {
      case 'truncate':
        return {body: firstHalf()};
      case 'malformedRow':
        return {body: withMalformedRow(bytes())};
      case 'replace':
        return {body: fault.body};
      case 'rewrite':
        reply.headers(fault.headers ?? {});
        return {body: rewritten(bytes(), fault)};
      case 'cutOff':
        reply.hijack();
        reply.raw.writeHead(reply.statusCode, {
          'Content-Type': reply.getHeader('Content-Type') ?? 'text/plain',
          'Content-Length': bytes().length + 1,
        });
        reply.raw.write(firstHalf(), () => reply.raw.destroy());
        return undefined;
      default:
        return {body: payload};
    }
  }

  // In callback form, so that a lost call is simply never sent.
  app.addHook('onSend', (request, reply, payload, done) => {
    if (calls.has(request)) {
      deliver(reply, payload).then(
        sent => sent && done(null, sent.body),
        () => drop(reply),
      );
    } else {
      done(null, payload);
    }
  });
}
