import { LacreError } from '@core/errors';
import { PDF } from '@libpdf/core';
import { Dict, dict, Ref, Stream, syntaxOf, type Value } from './objects';
import type { PdfFile } from './pdf-file';
import { ambiguous } from './refusals';
import { bytesOf, hexString, isString } from './strings';
import { PdfWriter } from './writer';

type Cipher = NonNullable<PDF['context']['info']['securityHandler']>;

/** The encryption dictionary holds its crypt filters, which hold only names and numbers. */
const ENCRYPTION_DEPTH = 4;

/** The file as it reads with no password. One that needs a password to be signed is refused. */
export async function unlock(file: PdfFile): Promise<PdfFile> {
  const pdf = await PDF.load(lockOf(file), { lenient: false }).catch((cause: unknown) => {
    throw new LacreError('pdf_locked_against_opening', { cause });
  });
  const cipher = pdf.context.info.securityHandler;
  if (!cipher || !pdf.isAuthenticated) throw new LacreError('pdf_locked_against_opening');
  if (!allowsSigning(pdf)) throw new LacreError('pdf_locked_against_changes');

  const unlocked = file.decryptedWith((value, owner) => {
    try {
      return decrypt(value, owner, cipher);
    } catch {
      throw ambiguous(`Object ${owner.number} cannot be decrypted`);
    }
  });
  // Viewers decrypt whatever a page draws, so no stream is exempt, and plain metadata is spoilt.
  if (!cipher.shouldEncryptStream('Metadata')) unlocked.catalog.delete('Metadata');
  return unlocked;
}

function allowsSigning(pdf: PDF): boolean {
  const { modify, annotate, fillForms } = pdf.getPermissions();
  // The oldest locks have no permission for filling alone, and its bit is always set.
  return modify || annotate || (fillForms && pdf.getSecurity().revision !== 2);
}

/** An empty file with the same lock, so that the library derives the key and reads nothing else. */
function lockOf(file: PdfFile): Buffer {
  function inPlace(given: Value | undefined, depth: number): Value {
    const value = depth > 0 ? file.resolve(given) : null;
    if (!(value instanceof Dict)) return value;
    return new Dict(Array.from(value, ([key, entry]) => [key, inPlace(entry, depth - 1)]));
  }
  const { trailer } = file.table;
  const [Root, Encrypt] = [new Ref(1), inPlace(trailer.get('Encrypt'), ENCRYPTION_DEPTH)];
  const writer = PdfWriter.newFile();
  writer.writeObject(Root, dict({ Type: 'Catalog' }));
  return writer.finish(dict({ Root, Encrypt, ID: file.itemsAt(trailer.get('ID')) }));
}

function decrypt(value: Value, owner: Ref, cipher: Cipher): Value {
  const { number, generation } = owner;
  const entriesOf = (source: Dict): Dict =>
    new Dict(Array.from(source, ([key, entry]) => [key, decrypt(entry, owner, cipher)]));

  if (Array.isArray(value)) return value.map(item => decrypt(item, owner, cipher));
  if (value instanceof Stream) {
    if (syntaxOf(value.dict.get('Filter') ?? null).includes('/Crypt'))
      throw new Error('Viewers differ on a stream with a cipher of its own');
    const { data } = value;
    const plain = data.length > 0 ? cipher.decryptStream(data, number, generation) : data;
    return new Stream(entriesOf(value.dict), plain);
  }
  if (value instanceof Dict) {
    // A signature's value is never encrypted.
    const isSignature =
      value.has('ByteRange') && isString(value.get('Contents')) && !value.has('Subtype');
    return isSignature ? entriesOf(new Dict(value).set('Contents', null)) : entriesOf(value);
  }
  // Many producers leave an empty string or stream as it is, where AES would pad it.
  if (!isString(value) || bytesOf(value).length === 0) return value;
  return hexString(cipher.decryptString(bytesOf(value), number, generation));
}
