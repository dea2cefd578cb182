import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { safeLink } from './safe-link';

/** A link's words can say anything, so its address is shown before it opens. */
export function LinkSheet({ sheet, address }: { sheet: SheetControl; address: string }): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const link = safeLink(address);
  const opening = useMutation({
    mutationFn: (url: string) => Linking.openURL(url),
    onSuccess: () => sheet.close(),
  });
  const hasFailed = opening.isError && opening.variables === link?.url;
  const refusal = address ? t.unsafeLink : t.brokenLink;

  return (
    <Sheet
      {...sheet.props}
      title={link ? t.linkTitle : t.refusedLinkTitle}
      footer={
        link && (
          <Button icon="open-outline" label={t.openLink} onPress={() => opening.mutate(link.url)} />
        )
      }
    >
      {address ? (
        <Card inner padded>
          {link && <Text variant="strong">{link.destination}</Text>}
          <Text selectable variant="detail" tone="neutral">
            {address}
          </Text>
        </Card>
      ) : null}
      {hasFailed ? (
        <Notice tone="bad" message={t.linkFailed} />
      ) : (
        <Text variant="detail" tone="neutral" center>
          {link ? t.linkHelp : refusal}
        </Text>
      )}
    </Sheet>
  );
}
