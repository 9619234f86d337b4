export * from './checks';
export * from './createServer';
export * from './cursors';
export * from './files';
export {sendProblem} from './problems';
export * from './refusal';
export * from './ruleRefusals';
export * from './serveContract';
