import type { Locale } from '@core/locale';
import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

/** All of its words are plain text. */
export interface Letter {
  /** A PNG. It travels in the mail, as most readers would not fetch it. */
  logo?: Uint8Array;
  subject: string;
  opening: string;
  /** Someone's own words. */
  quote?: string | null;
  code?: string;
  action?: { label: string; url: string };
  notes: string[];
}

const LOGO = { cid: 'logo@lacre', maxWidth: 180, maxHeight: 64 };

const STYLES = {
  page: 'margin:0;padding:24px 12px;background:#f2f4f8;color:#14181f;font:16px/1.5 -apple-system,Segoe UI,Roboto,Arial,sans-serif',
  card: 'max-width:520px;margin:0 auto;padding:28px;border-radius:16px;background:#fff;overflow-wrap:anywhere',
  brand: 'margin:0 0 20px;color:#0069b4;font-size:22px;font-weight:700',
  logo: 'display:block;margin:0 0 16px;border:1px solid #e5e7eb;border-radius:10px',
  opening: 'margin:0 0 20px',
  quote: 'margin:0 0 20px;padding:4px 16px;border-left:3px solid #c9d3e3',
  code: 'margin:0 0 20px;font-size:32px;font-weight:700;letter-spacing:4px',
  button:
    'display:inline-block;margin-bottom:12px;padding:12px 24px;border-radius:12px;background:#0069b4;color:#fff;font-weight:600;text-decoration:none',
  note: 'margin:12px 0 0;color:#566070;font-size:14px',
};

function paragraph(style: keyof typeof STYLES, text: string | null | undefined): string {
  return text ? `<p style="${STYLES[style]}">${escapeHtml(text).replaceAll('\n', '<br>')}</p>` : '';
}

/** Outlook sizes a picture by its attributes alone. The words beside it name the team. */
function logoImage(png: Buffer): string {
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  const scale = Math.min(LOGO.maxWidth / width, LOGO.maxHeight / height, 1);
  const size = `width="${Math.ceil(width * scale)}" height="${Math.ceil(height * scale)}"`;
  return `<img style="${STYLES.logo}" src="cid:${LOGO.cid}" ${size} alt="">`;
}

export function renderLetter(letter: Letter, locale: Locale): Omit<Mail, 'to'> {
  const { subject, opening, quote, code, action, notes } = letter;
  const logo = letter.logo && Buffer.from(letter.logo);
  const text = [
    opening,
    quote?.replace(/^/gm, '> '),
    code,
    action && `${action.label}:\n${action.url}`,
    ...notes,
  ];
  const html = [
    `<!doctype html><html lang="${locale}"><head><meta name="viewport" content="width=device-width">`,
    `<title>${escapeHtml(subject)}</title></head>`,
    `<body style="${STYLES.page}"><div style="${STYLES.card}">`,
    paragraph('brand', 'Lacre'),
    logo && logoImage(logo),
    paragraph('opening', opening),
    paragraph('quote', quote),
    paragraph('code', code),
    action &&
      `<a style="${STYLES.button}" href="${escapeHtml(action.url)}">${escapeHtml(action.label)}</a>`,
    ...notes.map(note => paragraph('note', note)),
    '</div></body></html>',
  ];
  return {
    subject,
    text: `${text.filter(Boolean).join('\n\n')}\n`,
    html: html.filter(Boolean).join('\n'),
    attachments: logo && [{ cid: LOGO.cid, filename: 'logo.png', content: logo }],
  };
}
