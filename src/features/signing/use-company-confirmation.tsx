import type { ReactNode } from 'react';
import { isUnnamedCompany } from '@core/credential/signer-checks';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { SIGN_TEXTS } from '@/lang/sign';
import type { SigningOrder } from './use-signing';

interface CompanyConfirmation {
  /** Signs at once where there is nothing to confirm. */
  sign: (orders: SigningOrder[]) => void;
  sheet: ReactNode;
}

/** Nobody signs for a company that the sender did not name without saying that they mean to. */
export function useCompanyConfirmation(
  onSign: (orders: SigningOrder[]) => void,
): CompanyConfirmation {
  const t = useTexts(SIGN_TEXTS);
  const sheet = useSheets<SigningOrder[]>();
  const waiting = sheet.current ?? [];
  const needsConfirming = ({ participant, credential }: SigningOrder): boolean =>
    isUnnamedCompany(participant, credential.facts.taxId);

  return {
    sign: orders => (orders.some(needsConfirming) ? sheet.open(orders) : onSign(orders)),
    sheet: (
      <ConfirmSheet
        needsConnection
        {...sheet.props}
        title={t.companyTitle}
        message={t.companyUnnamed}
        confirmLabel={t.companyConfirm}
        onConfirm={() => sheet.close(() => onSign(waiting))}
      >
        <Card inner>
          {waiting.filter(needsConfirming).map(({ envelope, credential: { facts } }) => (
            <Row
              key={envelope.id}
              icon="business-outline"
              iconTone="primary"
              title={t.signFor(facts.holderName)}
              subtitle={`${t.taxId(facts.taxId)}\n${envelope.title}`}
            />
          ))}
        </Card>
      </ConfirmSheet>
    ),
  };
}
