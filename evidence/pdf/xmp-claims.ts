import {
  DOMParser,
  onWarningStopParsing,
  XMLSerializer,
  type Attr,
  type Document,
  type Element,
} from '@xmldom/xmldom';

const RDF = 'http://www.w3.org/1999/02/22-rdf-syntax-ns#';
const PDF_A = 'http://www.aiim.org/pdfa/ns/id/';

/**
 * What names PDF/A, PDF/UA, PDF/E, PDF/X, PDF/VT or a declaration of conformity: in XMP a
 * namespace or a property, and in the document's information a key.
 */
export const CLAIM =
  /(?:aiim|npes)\.org\/pdf\w+\/ns\/id|pdfa\.org\/declarations|GTS_PDF(?:X|VT)|ISO_PDFE/;

/** XMP may write any simple property either way. */
type Property = Attr | Element;

/** The standards that an XMP packet says its document meets. */
export class XmpClaims {
  private readonly packet: Document;
  private readonly claims: { owner: Element; property: Property }[];

  /** Throws a ParseError unless the packet is well-formed. */
  constructor(xml: string) {
    this.packet = new DOMParser({ onError: onWarningStopParsing }).parseFromString(xml, 'text/xml');
    this.claims = [...this.packet.getElementsByTagNameNS(RDF, 'Description')].flatMap(owner =>
      [...owner.attributes, ...owner.children]
        .filter(({ namespaceURI, localName }) => CLAIM.test(`${namespaceURI}${localName}`))
        .map(property => ({ owner, property })),
    );
  }

  /** The part of PDF/A that is claimed; NaN for none. */
  get archivalPart(): number {
    return Number(this.archival('part')?.textContent);
  }

  /** The packet with no claim but the given PDF/A level, in place of the one that it had. */
  reducedTo(level: Partial<Record<'part' | 'conformance', string>>): string {
    const kept = new Map(Object.entries(level).map(([name, text]) => [this.archival(name), text]));
    for (const { owner, property } of this.claims) {
      if ('ownerElement' in property) owner.removeAttributeNode(property);
      else owner.removeChild(property);
      const text = kept.get(property);
      if (text) owner.setAttributeNS(PDF_A, `pdfaid:${property.localName}`, text);
    }
    return new XMLSerializer().serializeToString(this.packet);
  }

  private archival(name: string): Property | undefined {
    return this.claims
      .map(({ property }) => property)
      .find(({ namespaceURI, localName }) => namespaceURI === PDF_A && localName === name);
  }
}
