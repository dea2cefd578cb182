import { id_ct_tstInfo } from '@peculiar/asn1-tsp';
import { oid } from './der';

export const CONTENT = {
  data: oid('1.2.840.113549.1.7.1'),
  signedData: oid('1.2.840.113549.1.7.2'),
  timestampInfo: oid(id_ct_tstInfo),
};

export const ATTRIBUTE = {
  contentType: oid('1.2.840.113549.1.9.3'),
  messageDigest: oid('1.2.840.113549.1.9.4'),
  signingCertificate: oid('1.2.840.113549.1.9.16.2.12'),
  signingCertificateV2: oid('1.2.840.113549.1.9.16.2.47'),
  signatureTimestamp: oid('1.2.840.113549.1.9.16.2.14'),
};
