import type { ReactNode } from 'react';
import { markedPages } from '@core/rules/marks';
import type { Mark } from '@core/schemas/mark';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { MARK_TEXTS } from '@/lang/marks';
import { joinWithDots } from '@/lang/texts';
import type { Signer } from './use-mark-boxes';

interface Props {
  signers: Signer[];
  marks: Mark[];
  documentId: string;
  onChoose: (participantId: string) => void;
}

/** Each signer, with the pages of one document on which their signature shows. */
export function SignerRows({ signers, marks, documentId, onChoose }: Props): ReactNode {
  const t = useTexts(MARK_TEXTS);
  return (
    <Card inner>
      {signers.map(({ id, name, method }) => {
        const pages = markedPages(marks, id, documentId);
        const where = pages.length > 0 ? t.onPages(pages) : t.notPlaced;
        return (
          <Row
            key={id}
            icon={method === 'efirma' ? 'key-outline' : 'pencil-outline'}
            iconTone="primary"
            title={name}
            subtitle={joinWithDots(t[method ?? 'approval'], where)}
            onPress={() => onChoose(id)}
          />
        );
      })}
    </Card>
  );
}
