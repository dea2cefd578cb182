import forge from 'node-forge';
import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import { parseCertificate, type Certificate } from './certificate';
import { bitString, childrenOf, readElement, sequence, TAG, withTag } from './der';
import { ensure } from './ensure';
import type { SealKey } from './seal-key';

const MIN_RSA_BITS = 2048;

function toDer(value: forge.asn1.Asn1): Buffer {
  return Buffer.from(forge.asn1.toDer(value).getBytes(), 'binary');
}

function decrypt(file: Uint8Array, password: string): forge.pkcs12.Bag[] {
  const container = forge.asn1.fromDer(Buffer.from(file).toString('binary'));
  const { safeContents } = forge.pkcs12.pkcs12FromAsn1(container, password);
  return safeContents.flatMap(({ safeBags }) => safeBags);
}

function openBags(file: Uint8Array, password: string): forge.pkcs12.Bag[] {
  try {
    return decrypt(file, password);
  } catch (cause) {
    // An AES file takes its password as UTF-16 for the MAC and as UTF-8 for the cipher. forge
    // gives both one string, so a password with ñ opens it only with the MAC left out.
    try {
      const withoutMac = childrenOf(readElement(file))
        .slice(0, 2)
        .map(({ der }) => der);
      return decrypt(sequence(...withoutMac), forge.util.encodeUtf8(password));
    } catch {
      throw new Error('The file is not PKCS#12, or its password is wrong', { cause });
    }
  }
}

// forge decodes what is RSA, and leaves the rest as ASN.1.
function keyIn({ key, asn1 }: forge.pkcs12.Bag): KeyObject {
  const info = key ? forge.pki.wrapRsaPrivateKey(forge.pki.privateKeyToAsn1(key)) : asn1;
  return createPrivateKey({ key: toDer(info), format: 'der', type: 'pkcs8' });
}

function certificateIn({ cert, asn1 }: forge.pkcs12.Bag): Certificate {
  if (!cert) return parseCertificate(toDer(asn1));
  const body = toDer(cert.tbsCertificate);
  const algorithm = childrenOf(readElement(body)).find(({ tag }) => tag === TAG.sequence);
  const signature = bitString(Buffer.from(cert.signature, 'binary'));
  return parseCertificate(sequence(body, withTag(TAG.sequence, algorithm).der, signature));
}

export function readSealKey(pkcs12: Uint8Array, password: string): SealKey {
  const bags = openBags(pkcs12, password);
  const isCertificate = ({ type }: forge.pkcs12.Bag): boolean => type === forge.pki.oids.certBag;
  const keyBag = bags.find(bag => !isCertificate(bag));
  ensure(keyBag, 'The PKCS#12 file holds no private key');
  const key = keyIn(keyBag);
  const rsaBits = key.asymmetricKeyType === 'rsa' ? key.asymmetricKeyDetails?.modulusLength : 0;
  ensure(
    key.asymmetricKeyType === 'ec' || (rsaBits ?? 0) >= MIN_RSA_BITS,
    `The seal needs an elliptic-curve key, or an RSA key of at least ${MIN_RSA_BITS} bits`,
  );
  const certificates = bags.filter(isCertificate).map(certificateIn);
  const own = certificates.find(({ publicKey }) => publicKey.equals(createPublicKey(key)));
  ensure(own, 'The PKCS#12 file holds no certificate for its key');
  return {
    certificate: own.der,
    chain: certificates.filter(other => other !== own).map(({ der }) => der),
    privateKey: key.export({ format: 'der', type: 'pkcs8' }),
  };
}
