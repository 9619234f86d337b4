import {problemSchema} from '@companion/contract';
import * as z from 'zod';
import type {Reply} from './send';
import {demand} from './verdict';

function jsonOf({bytes}: Reply): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    return undefined;
  }
}

function hintFrom(reply: Reply) {
  if (reply.status >= 300 && reply.status < 400) {
    return ' (the app accepts no redirect)';
  }
  const problem = problemSchema.safeParse(jsonOf(reply)).data;
  return problem ? ` (${problem.detail ?? problem.reason})` : '';
}

export function demandStatus(reply: Reply, wanted: number) {
  if (reply.status !== wanted) {
    throw new Error(
      `${reply.call} answered ${reply.status}${hintFrom(reply)}, not ${wanted}`,
    );
  }
}

function shaped<Shape extends z.ZodType>(reply: Reply, shape: Shape) {
  const json = jsonOf(reply);
  demand(json !== undefined, `${reply.call} sent ${reply.type}, not JSON`);
  const parsed = shape.safeParse(json);
  if (parsed.success) {
    return parsed.data;
  }
  const {issues} = parsed.error;
  const first = issues
    .slice(0, 3)
    .map(
      ({path, message}) => `${z.core.toDotPath(path) || 'body'}: ${message}`,
    );
  const more = issues.length > 3 ? `; and ${issues.length - 3} more` : '';
  throw new Error(`${reply.call}: ${first.join('; ')}${more}`);
}

export function bodyOf<Shape extends z.ZodType>(reply: Reply, shape: Shape) {
  demandStatus(reply, 200);
  return shaped(reply, shape);
}

export function problemOf(reply: Reply, status: number, reason?: string) {
  demandStatus(reply, status);
  const problem = shaped(reply, problemSchema);
  demand(
    !reason || problem.reason === reason,
    `${reply.call} gave the reason ${problem.reason}, not ${reason}`,
  );
  return problem;
}
