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
  /** Moves the device's clock. */
  skipAhead(milliseconds: number): Promise<void>;
}

/** From the Sign screen to the e.firma's set-up, which returns by itself. */
export async function addCredential(app: Driver, { certificate, key, password }: TestCredential) {
  await app.press('Add your e.firma');
  await app.pickFiles(/Certificate \(\.cer\)/, { name: 'efirma.cer', bytes: certificate });
  await app.see('efirma.cer');
  await app.pickFiles(/Private key \(\.key\)/, { name: 'efirma.key', bytes: key });
  await app.see('efirma.key');
  await app.type('Key password', password);
  await app.press('Save e.firma');
  await app.see('You sign as');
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
