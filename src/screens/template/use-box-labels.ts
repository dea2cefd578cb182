import { useMemo } from 'react';
import { canHaveMark } from '@core/rules/marks';
import type { Template } from '@core/schemas/template';
import type { PageBox } from '@viewer/protocol';
import { useTexts } from '@/contexts/language';
import { pageBoxesOf, type BoxLabel } from '@/features/viewer/mark-areas';
import { useMarkLabels, type Signer } from '@/features/viewer/use-mark-boxes';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { palettes } from '@/theme';
import type { BoxContent } from './placed-boxes';

// Paper is white in the dark too.
const { primary, neutral } = palettes.light;

interface BoxLabels {
  signers: Signer[];
  labelOf: (content: BoxContent) => BoxLabel | undefined;
  /** A PDF's own fields, which cannot be moved. */
  pdfBoxesOn: (documentId: string) => PageBox[];
}

export function useBoxLabels({ participants, fields }: Template): BoxLabels {
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const signers = useMemo(
    () =>
      participants.filter(canHaveMark).map(one => ({ ...one, name: one.slot ?? one.name ?? '' })),
    [participants],
  );
  const markLabelOf = useMarkLabels(signers);

  return useMemo(() => {
    const own = fields.flatMap(({ name, pdfBoxes }) => pdfBoxes.map(box => ({ name, ...box })));
    return {
      signers,
      labelOf: content =>
        'name' in content
          ? { title: content.name, caption: t[content.kind], color: primary }
          : markLabelOf(content),
      pdfBoxesOn: documentId =>
        pageBoxesOf(own, documentId, ({ name }) => ({
          title: name,
          caption: t.ofThePdf,
          color: neutral,
        })).map(box => ({ ...box, id: `pdf-${box.id}`, isFixed: true })),
    };
  }, [signers, markLabelOf, fields, t]);
}
