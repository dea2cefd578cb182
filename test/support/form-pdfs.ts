import { onePagePdf } from './pdfs';

export const textField = (name: string, entries = '', rectangle = '20 150 180 170') =>
  `<< /Type /Annot /Subtype /Widget /FT /Tx /T (${name}) /Rect [${rectangle}] ${entries} >>`;

/** A small page with these widgets, which are objects 5 and on; `more` follow them. */
export function formPdf(
  widgets: string[],
  { fields = '', form = '', catalog = '', page = '', more = [] as string[], content = '' } = {},
) {
  const refs = widgets.map((_, index) => `${5 + index} 0 R`).join(' ');
  const fonts = '/Font << /Helv << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>';
  return onePagePdf({
    catalog: `/AcroForm << /Fields [${fields || refs}] /DA (/Helv 0 Tf 0 g) /DR << ${fonts} >> ${form} >> ${catalog}`,
    page: `/Annots [${refs}] ${page}`,
    content,
    more: [...widgets, ...more],
  });
}
