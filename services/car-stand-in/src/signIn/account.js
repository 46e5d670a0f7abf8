import { createHash, createSecretKey, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';

// Fixed, so that a linked app stays linked across restarts. It guards only imaginary cars.
const SIGNING_KEY = createSecretKey('car stand-in', 'utf8');
const CODE_LIFE_MS = 5 * 60_000;
const REFRESH_LIFE_S = 90 * 24 * 3600;

const challengeOf = verifier =>
  createHash('sha256').update(String(verifier)).digest('base64url');

/**
 * The owner's account and the tokens issued for it. A link is one consent; each refresh starts
 * its next generation, which ends the tokens of the one before.
 */
export class Account {
  region = 'na';
  accessLifeS = 8 * 3600;
  pageSize = 100;
  locationWithdrawn = false;
  codes = new Map();
  generations = new Map();
  // Once set, only tokens that carry the stamp pass. Until then those of an earlier run do too.
  stamps = { access: null, refresh: null };

  constructor(now) {
    this.now = now;
  }

  get nowS() {
    return Math.floor(this.now() / 1000);
  }

  issueCode(consent) {
    const code = randomUUID();
    this.codes.set(code, { ...consent, endsAtMs: this.now() + CODE_LIFE_MS });
    return code;
  }

  /** The consent behind a code, or null. One try spends the code. */
  redeemCode(code, verifier) {
    const consent = this.codes.get(code);
    this.codes.delete(code);
    const isGood =
      consent?.challenge === challengeOf(verifier) &&
      this.now() < consent.endsAtMs;
    return isGood ? consent : null;
  }

  link(scopes, audience) {
    this.locationWithdrawn = false;
    return this.issuePair({
      link: randomUUID(),
      generation: 0,
      scp: scopes,
      aud: [audience],
    });
  }

  /** The next pair of tokens, or null. */
  refresh(refreshToken) {
    const claims = this.verify('refresh', refreshToken);
    return (
      claims && this.issuePair({ ...claims, generation: claims.generation + 1 })
    );
  }

  /** The claims of a token that is good for `use` ('access' or 'refresh'), or null. */
  verify(use, token) {
    let claims;
    try {
      claims = jwt.verify(token, SIGNING_KEY, { clockTimestamp: this.nowS });
    } catch {
      return null;
    }
    const isCurrent =
      claims.use === use &&
      claims.stamp === (this.stamps[use] ?? claims.stamp) &&
      claims.generation >= (this.generations.get(claims.link) ?? 0);
    return isCurrent ? claims : null;
  }

  /** A token's scopes, less what the owner has withdrawn since consenting. */
  stillGranted(scopes) {
    return scopes.filter(
      scope => !(this.locationWithdrawn && scope === 'vehicle_location'),
    );
  }

  expireAccessTokens() {
    this.stamps.access = randomUUID();
  }

  revoke() {
    this.stamps = { access: randomUUID(), refresh: randomUUID() };
    this.codes.clear();
  }

  issuePair({ link, generation, scp, aud }) {
    this.generations.set(link, generation);
    const claims = {
      link,
      generation,
      scp: this.stillGranted(scp),
      aud,
      ou_code: this.region.toUpperCase(),
      iat: this.nowS,
    };
    const sign = (use, expiresIn) =>
      jwt.sign({ ...claims, use, stamp: this.stamps[use] }, SIGNING_KEY, {
        expiresIn,
      });
    return {
      access_token: sign('access', this.accessLifeS),
      ...(scp.includes('offline_access') && {
        refresh_token: sign('refresh', REFRESH_LIFE_S),
      }),
      expires_in: this.accessLifeS,
      token_type: 'Bearer',
    };
  }
}
