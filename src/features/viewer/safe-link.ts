export interface SafeLink {
  url: string;
  /** The site, mailbox or number that it really leads to. */
  destination: string;
}

// The viewer sends addresses percent-encoded, with hosts in Punycode. Other letters could disguise one.
const PLAIN_ASCII = /^[!-[\]-~]+$/;

// No user name may stand before the host, where it would pass for the host itself.
const WEB = /^https?:\/\/([\w.-]+(?::\d+)?)(?:[/?#]|$)/i;
const MAIL = /^mailto:([^?]+)(?:\?(?:(?:subject|body)=[^&]*(?:&|$))*)?$/i;
// Without * and #, which make a phone run a code.
const PHONE = /^tel:(\+?(?:[\d().-]|%20)+)$/i;

/** Null for any address but a web page's, an e-mail's or a phone number's. */
export function safeLink(address: string): SafeLink | null {
  const url = address.replaceAll(' ', '%20');
  const destination = (WEB.exec(url) ?? MAIL.exec(url) ?? PHONE.exec(url))?.[1];
  if (!destination || !PLAIN_ASCII.test(url)) return null;
  return { url, destination: destination.replaceAll('%20', ' ') };
}
