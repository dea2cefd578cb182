import type { CredentialKind } from './authorities/credentials';

export const TEST_KEY_PASSWORD = '12345678a';

export interface TestLogin {
  email: string;
  name: string;
  taxId: string;
  representativeTaxId?: string;
}

/** The fictional taxpayers that SAT publishes for tests. */
export const TEST_LOGINS = {
  xochilt: { email: 'xochilt@example.com', name: 'Xochilt Casas Chavez', taxId: 'CACX7605101P8' },
  fernando: {
    email: 'fernando@example.com',
    name: 'Fernando Castillo Ñabarro',
    taxId: 'CAÑF770131PA3',
  },
  kemper: {
    email: 'kemper@example.com',
    name: 'Escuela Kemper Urgate SA de CV',
    taxId: 'EKU9003173C9',
    representativeTaxId: 'VADA800927DJ3',
  },
} satisfies Record<string, TestLogin>;

/** Credentials that a signature must fail with, and why. */
export const FAULTY_KINDS: Record<Exclude<CredentialKind, 'good'>, string> = {
  expired: 'Expired',
  revoked: 'Revoked',
  unknown: 'Unknown to the responder',
  csd: 'Invoice seal (CSD)',
};
