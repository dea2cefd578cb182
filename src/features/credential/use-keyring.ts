import { useState } from 'react';
import { meantCredential } from '@core/credential/choose-credential';
import type { LocalCredential } from '@core/credential/local-credential';
import {
  addFoundFiles,
  missingPart,
  NOTHING_PICKED,
  wholeOnly,
  type PickedFiles,
} from '@core/credential/picked-files';
import type { ExpectedSigner } from '@core/credential/signer-checks';
import type { LocalFile } from '@/device/files-shared';
import { haptics } from '@/device/haptics';
import { ExplainedError } from '@/lang/explained-error';
import { SIGN_TEXTS } from '@/lang/sign';
import { pickedCandidate, savedCandidate, withoutRepeats, type Candidate } from './candidates';
import type { UnlockedCredential } from './credential-crypto';
import { loadCredentialCrypto } from './lazy-modules';
import { pickCredentialFiles } from './pick-credential-files';
import { openBundles, readCredentialFiles } from './read-credential-files';
import { saveCredential } from './use-credentials';

/** What a password can open. A picked .pfx shows whose it is only then. */
export type Locked = Candidate | 'bundle';

/** The e.firmas that one screen has at hand. */
export interface Keyring {
  /** Saved ones, and picked ones that have their key. */
  candidates: Candidate[];
  /** The last ones picked. Their key may be still to come. */
  latest: Candidate[];
  picked: PickedFiles;
  /** Rises each time that the picker brings part of an e.firma. */
  pickCount: number;
  pickError: unknown;
  reading: boolean;
  pick: () => Promise<void>;
  /** For the missing half of the latest, or one in place of a half that was wrong. */
  pickPart: () => Promise<void>;
  /** Files that were dropped on the screen, together or one after the other. */
  take: (files: LocalFile[]) => void;
  /** Drops the files that make no whole e.firma yet, and lets none count as the latest. */
  endPicking: () => void;
  /** Saves a picked e.firma too. One that the device refuses to keep can sign all the same. */
  unlock: (locked: Locked, password: string) => Promise<UnlockedCredential>;
  saveFailed: boolean;
}

/** What to ask the password of, or null while a file is still to be picked. */
export function toUnlock({ picked }: Keyring, candidate: Candidate | undefined): Locked | null {
  if (candidate) return candidate.keyFiles.length > 0 ? candidate : null;
  return picked.bundles.length > 0 ? 'bundle' : null;
}

async function unlockAndSave(candidate: Candidate, password: string): Promise<UnlockedCredential> {
  const unlocked = await (await loadCredentialCrypto()).unlockCandidate(candidate, password);
  const { id, saved, sign, ...credential } = unlocked;
  if (saved) return unlocked;
  return saveCredential(credential).then(
    () => ({ ...unlocked, saved: true }),
    () => unlocked,
  );
}

export function useKeyring(saved: readonly LocalCredential[], signer?: ExpectedSigner): Keyring {
  const [picked, setPicked] = useState(NOTHING_PICKED);
  const [pickCount, setPickCount] = useState(0);
  const [pickError, setPickError] = useState<unknown>(null);
  const [reading, setReading] = useState(false);
  const [saveFailed, setSaveFailed] = useState(false);

  async function pickOnto(base: PickedFiles, dropped?: LocalFile[]): Promise<void> {
    try {
      const files = await pickCredentialFiles(dropped);
      if (files.length === 0) return;
      setReading(true);
      const { found, error } = await readCredentialFiles(files);
      if (Object.values(found).flat().length > 0) {
        setPicked(addFoundFiles(base, found));
        setPickCount(count => count + 1);
        setSaveFailed(false);
      }
      if (error) throw error;
      setPickError(null);
    } catch (error) {
      haptics.failure();
      setPickError(error);
    } finally {
      setReading(false);
    }
  }

  async function unlockBundle(password: string): Promise<UnlockedCredential> {
    const opened = addFoundFiles(picked, await openBundles(picked.bundles, password));
    const inside = opened.latest.map(each => pickedCandidate(each, saved));
    const meant = meantCredential(inside, signer, new Date());
    if (!meant) {
      setPicked(opened);
      throw new ExplainedError(SIGN_TEXTS.whichCompany);
    }
    const unlocked = await unlockAndSave(meant, password);
    setPicked(opened);
    return unlocked;
  }

  async function unlock(locked: Locked, password: string): Promise<UnlockedCredential> {
    setPickError(null);
    const unlocked = await (locked === 'bundle'
      ? unlockBundle(password)
      : unlockAndSave(locked, password));
    if (locked === 'bundle' || !locked.saved) setSaveFailed(!unlocked.saved);
    return unlocked;
  }

  const latest = withoutRepeats(picked.latest.map(each => pickedCandidate(each, saved)));
  const candidates = withoutRepeats([
    ...latest.filter(({ keyFiles }) => keyFiles.length > 0),
    ...picked.earlier.map(each => pickedCandidate(each, saved)),
    ...saved.map(savedCandidate),
  ]);
  return {
    candidates,
    latest,
    picked,
    pickCount,
    pickError,
    reading,
    pick: () => pickOnto(wholeOnly(picked)),
    pickPart: () => pickOnto(picked),
    take: files => void pickOnto(missingPart(picked) ? picked : wholeOnly(picked), files),
    endPicking() {
      setPicked(wholeOnly);
      setPickError(null);
    },
    unlock,
    saveFailed,
  };
}
