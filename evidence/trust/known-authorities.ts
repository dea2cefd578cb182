import type { Purpose } from './anchor';

export interface KnownAuthority {
  name: string;
  purposes: Purpose[];
  production: boolean;
}

function sat(name: string): KnownAuthority {
  return { name: `SAT ${name}`, purposes: ['signers'], production: true };
}

// The private keys issued under these are published, so they prove nothing about who signed.
function satTest(name: string): KnownAuthority {
  return { ...sat(name), production: false };
}

/** By SHA-256 fingerprint. Being listed gives no trust: only the trust folder does. */
export const KNOWN_AUTHORITIES: Partial<Record<string, KnownAuthority>> = {
  cbf3e084a86cac5ef1060b9242196eec15e8786931ffff05466ba7becd43b15e: sat('ARC5'),
  a86baf49b2e91d0141722c4e7026ab246183a8072926e9983edbd4e5ba72515d: sat('ARC6'),
  '1ac6325143920fc047b6506e42540944fa6590b44560807b564c5603d15add8e': sat('AC5'),
  '054e8f213ff2228254d8f87ec43d2e7c2eda628d927c270b9a77d1d09eef9418': sat('AC6'),
  '6d1d1f871f0d69233fc94526fecf826bee67181782d6b7e5320b279c97e8dac7': sat('AC7'),
  b2f258c42c3066c54c3d9bbcb9a4c16bed4e7b74f302643a11af26961e09c720: {
    name: 'Secretaría de Economía ACR2-SE',
    purposes: ['records', 'timestamps'],
    production: true,
  },
  '1ab38194818b59ed7f279e4ed42c7eb61f07d595dcc48dbb2110738824269b88': satTest('ARC UAT 2022'),
  ff9c220344614c06fa483b846d7959f9ba0806dfa85610f4ace3b2df8aefacf9: satTest('AC UAT 2022'),
  '3193f52df055e4cf0cbc192b14e75673c45e589707a181c2a666c099358d3e41': satTest('ARC beta 2012'),
  b089d761a431504f450839d71283c5b2862f551d8fed7cabf2adbaa24fea2adb: satTest('AC UAT 2018'),
  d50c91d1f13315bf6a06d4463b2d245ea0e536ce7d1cc487fe6a84a2ff5e1dd6: satTest('ARC UAT 2010'),
  d70774c3b201cfd638a2f898b72f7749b712cd7355c510db1c8703326adddd9b: satTest('AC2 de pruebas'),
};
