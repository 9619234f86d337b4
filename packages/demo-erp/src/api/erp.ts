import type {FastifyRequest} from 'fastify';
import type {AccountName} from '../erp/accounts';
import type {Receipt} from '../erp/files';
import type {RoutedDocument, World} from '../erp/world';
import type {Given} from '../office/commands';
import type {Network} from './network';

export interface Tokens {
  accountOf(
    bearer: string,
  ): AccountName | undefined | Promise<AccountName | undefined>;
  expireAccessTokens?(): void;
  revokeRefreshTokens?(): void;
}

/** What the ERP starts with, and goes back to at a reset. */
export interface Defaults extends Given<'reset'> {
  documents?: Given<'routeDocument'>[];
}

export interface Erp {
  run: string;
  /** Replaced at a reset. */
  world: World;
  network: Network;
  tokens: Tokens;
  defaults: Defaults;
  print(document: RoutedDocument): Promise<Buffer>;
  drawReceipt(receipt: Receipt): Promise<Buffer>;
}

/** Addresses follow the host that the caller used, which `adb reverse` relies on. */
export const originOf = (request: FastifyRequest) => `http://${request.host}`;
