import type { TestFile } from '../support/envelopes';
import type { TestCredential } from '../support/people';

export type Words = string | RegExp;

/** What a person can do with the app and see in it. Every step waits until it is possible. */
export interface Driver {
  press(button: Words): Promise<void>;
  choose(option: Words): Promise<void>;
  type(field: string, text: string): Promise<void>;
  pickFiles(opener: Words, ...files: TestFile[]): Promise<void>;
  drawAutograph(): Promise<void>;
  see(words: Words): Promise<void>;
  seeInDocument(words: Words): Promise<void>;
  /** A timeline's step, in the state that its mark announces. */
  seeStep(title: string, state: string): Promise<void>;
  /** As it is now, without waiting. */
  button(name: Words): Promise<'absent' | 'disabled' | 'enabled'>;
  setAirplaneMode(on: boolean): Promise<void>;
  /** Holds the device's clock, so that a slow machine uses up no countdown. */
  stopClock(): Promise<void>;
  /** Moves the device's clock, which then runs on. */
  skipAhead(milliseconds: number): Promise<void>;
}

export const filesOf = ({ certificate, key }: TestCredential): TestFile[] => [
  { name: 'Claveprivada_FIEL_20230509_114423.key', bytes: key },
  { name: 'efirma.cer', bytes: certificate },
];

/** On a signing screen. The password that signs will also save it. */
export async function addCredential(app: Driver, credential: TestCredential) {
  await app.pickFiles('Add your e.firma', ...filesOf(credential));
  await app.see(/Valid until|Expired on/);
}

/** On the e.firma screen. */
export async function saveCredential(app: Driver, credential: TestCredential) {
  await app.pickFiles('Choose the files', ...filesOf(credential));
  await app.type('Key password', credential.password);
  await app.press('Save e.firma');
  await app.see('Remove from this device');
}

export async function signWith(app: Driver, password: string) {
  await app.type('Key password', password);
  await app.press('Sign 1 document');
}

export async function exhaustPasswordAttempts(app: Driver) {
  for (let attempt = 1; attempt <= 5; attempt++) {
    await signWith(app, `wrong ${attempt}`);
    await app.see(attempt < 5 ? 'Incorrect key password' : 'Too many wrong passwords');
  }
}
