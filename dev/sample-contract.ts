import { PDF, rgb } from '@libpdf/core';

const MARGIN = 72;
const TEXT_WIDTH = 612 - 2 * MARGIN;
const GREY = rgb(0.36, 0.39, 0.45);

const PAGES: [heading: string, body: string][][] = [
  [
    [
      'Partes',
      'Celebran este contrato Escuela Kemper Urgate SA de CV, como arrendadora, y Xochilt Casas Chavez, como arrendataria, ante el testigo Fernando Castillo Ñabarro.',
    ],
    [
      '1. Objeto',
      'La arrendadora concede a la arrendataria el uso de la oficina 4 de su edificio, con dos lugares de estacionamiento, para destinarla a actividades profesionales.',
    ],
    [
      '2. Vigencia',
      'El contrato dura doce meses contados desde la fecha de la última firma. Cualquiera de las partes puede pedir su renovación con treinta días de anticipación.',
    ],
    [
      '3. Renta',
      'La renta es de $18,000.00 (dieciocho mil pesos 00/100 M.N.) mensuales más IVA, y se paga por transferencia dentro de los primeros cinco días de cada mes.',
    ],
  ],
  [
    [
      '4. Depósito',
      'La arrendataria entrega un mes de renta como depósito. Se le devolverá dentro de los treinta días siguientes a la entrega de la oficina, descontados los adeudos.',
    ],
    [
      '5. Conservación',
      'La arrendataria mantendrá la oficina en el estado en que la recibe, y no hará obras sin el consentimiento escrito de la arrendadora.',
    ],
    [
      '6. Firma electrónica',
      'Las partes expresan su consentimiento con su firma electrónica avanzada, y aceptan que este contrato se conserve como mensaje de datos.',
    ],
  ],
];

/** A two-page lease between the test logins. */
export function sampleContract(title = 'Contrato de arrendamiento'): Promise<Uint8Array> {
  const pdf = PDF.create();
  pdf.setTitle(title);
  for (const [index, clauses] of PAGES.entries()) {
    const page = pdf.addPage({ size: 'letter' });
    page.drawText(title, { x: MARGIN, y: 700, size: 22, font: 'Helvetica-Bold' });
    for (const [row, [heading, body]] of clauses.entries()) {
      const y = 640 - row * 115;
      page.drawText(heading, { x: MARGIN, y, size: 14, font: 'Helvetica-Bold' });
      page.drawText(body, { x: MARGIN, y: y - 24, size: 13, lineHeight: 19, maxWidth: TEXT_WIDTH });
    }
    const footer = `Documento de muestra, sin valor legal. Página ${index + 1} de ${PAGES.length}`;
    page.drawText(footer, { x: MARGIN, y: 54, size: 9, color: GREY });
  }
  return pdf.save();
}
