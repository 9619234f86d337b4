import type {Company} from '@companion/contract';
import {ErpClient, type SessionOptions} from '../network/ErpClient';
import {failureOf} from '../network/failure';
import type {Transport} from '../network/Transport';
import {singleFlight} from '../utils/singleFlight';
import type {CompanyConnection} from './CompanyConnection';
import {refreshTokens, revokeTokens, type Tokens} from './tokenEndpoint';

/** One sign-in's tokens, and the clients that use them. */
export class TokenManager {
  readonly company: () => Company;
  /** Set once it is known whose tokens these are. */
  persistence?: {store(tokens: Tokens): Promise<void>; onRefused(): void};
  private readonly transport: Transport;
  /** The latest refresh, which may be over. */
  private refreshing?: Promise<void>;

  constructor(
    companyConnection: CompanyConnection,
    public tokens: Tokens,
  ) {
    this.company = companyConnection.follow();
    this.transport = companyConnection.transport;
  }

  client = (options?: SessionOptions) =>
    new ErpClient({
      ...options,
      transport: this.transport,
      baseUrl: () => this.company().apiBaseUrl,
      accessToken: this.accessToken,
    });

  /** If the provider can be reached. */
  async revoke() {
    await this.refreshing?.catch(() => {});
    await revokeTokens(
      this.transport,
      this.company().signIn,
      this.tokens,
    ).catch(() => {});
  }

  // A provider revokes the whole chain if a refresh token is used twice.
  private refreshOnce = singleFlight(() => this.refresh());

  private accessToken = async (rejected?: string) => {
    const {accessToken, refreshToken, expiresAt = Infinity} = this.tokens;
    if (accessToken === rejected || (refreshToken && expiresAt <= Date.now())) {
      this.refreshing = this.refreshOnce();
      await this.refreshing;
    }
    // A token that is being replaced would only earn a 401.
    await this.refreshing?.catch(() => {});
    return this.tokens.accessToken;
  };

  private async refresh() {
    try {
      this.tokens = await refreshTokens(
        this.transport,
        this.company().signIn,
        this.tokens,
      );
    } catch (error) {
      if (failureOf(error).kind === 'signedOut') {
        this.persistence?.onRefused();
      }
      throw error;
    }
    // The old token is spent. If the keychain fails, this run goes on and the next one signs in.
    await this.persistence?.store(this.tokens).catch(() => {});
  }
}
