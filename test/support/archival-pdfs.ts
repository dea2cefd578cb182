import { edited, onePagePdf, rawStream } from './pdfs';

export const PDF_A = 'xmlns:pdfaid="http://www.aiim.org/pdfa/ns/id/"';
export const PDF_UA = 'xmlns:pdfuaid="http://www.aiim.org/pdfua/ns/id/"';

export const described = (attributes: string, elements = '') =>
  `<rdf:Description rdf:about="" ${attributes}>${elements}</rdf:Description>`;

export const archivalClaim = (level: string) =>
  described(`${PDF_A} pdfaid:part="${level[0]}" pdfaid:conformance="${level[1]}"`);

export const xmpPacket = (...descriptions: string[]) =>
  Buffer.from(`<?xpacket begin="\uFEFF" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
${descriptions.join('\n')}
</rdf:RDF></x:xmpmeta>
<?xpacket end="w"?>`);

const CHANNELS = { GRAY: 1, RGB: 3, CMYK: 4 };

/** An ICC profile's header, which is all that PDF/A's rules read. */
function colourProfile(space: string) {
  const profile = Buffer.alloc(132);
  profile.writeUInt32BE(profile.length);
  profile.write(`\x02\x10\0\0prtr${space.padEnd(4)}XYZ `, 8, 'latin1');
  profile.write('acsp', 36);
  return rawStream(profile, `/N ${CHANNELS[space]}`);
}

/** A conforming PDF/A file, unless the extra entries spoil it; `more` are objects 7 and on. */
export function archivalPdf({
  level = '1B',
  xmp = xmpPacket(archivalClaim(level)),
  space = 'RGB',
  catalog = '',
  more = [] as string[],
  ...page
} = {}) {
  const intent = '/S /GTS_PDFA1 /OutputConditionIdentifier (Prueba) /DestOutputProfile 6 0 R';
  const plain = onePagePdf({
    ...page,
    header: '%PDF-1.4\n%âãÏÓ\n',
    catalog: `/Metadata 5 0 R /OutputIntents [<< /Type /OutputIntent ${intent} >>] ${catalog}`,
    more: [rawStream(xmp, '/Type /Metadata /Subtype /XML'), colourProfile(space), ...more],
  });
  return edited(plain, '/Root', '/ID [<01> <01>] /Root');
}
