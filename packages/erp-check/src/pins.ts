import {X509Certificate} from 'node:crypto';
import {Agent} from 'node:https';
import {
  checkServerIdentity,
  type DetailedPeerCertificate,
  type PeerCertificate,
} from 'node:tls';
import {pinOf} from '@companion/server';

/** As on a phone, a pin may name the server's key or that of any issuer above it. */
function pinsOfChain(peer: PeerCertificate): string[] {
  const certificate = new X509Certificate(peer.raw);
  const issuer = (peer as Partial<DetailedPeerCertificate>).issuerCertificate;
  const hasIssuer =
    issuer &&
    issuer !== peer &&
    certificate.verify(new X509Certificate(issuer.raw).publicKey);
  return [
    pinOf(certificate.publicKey),
    ...(hasIssuer ? pinsOfChain(issuer) : []),
  ];
}

/** Refuses a server during the handshake, before any header is sent. Without pins it is ordinary TLS. */
export const pinnedAgent = (pins?: readonly string[], ca?: string) =>
  new Agent({
    ca,
    checkServerIdentity(host, peer) {
      const live = pinsOfChain(peer);
      const isPinned = !pins || live.some(pin => pins.includes(pin));
      return isPinned
        ? checkServerIdentity(host, peer)
        : new Error(`the key of ${host} is ${live[0]}, which matches no pin`);
    },
  });
