import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Template } from '@core/schemas/template';
import { searchableText, searchWords } from '@core/search';
import { readAgain } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { useTemplates } from '@/api/templates';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useTexts } from '@/contexts/language';
import { BulkSendList } from '@/features/templates/BulkSendList';
import { EDITOR_TEXTS } from '@/lang/editor';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';

/** With fewer, all are in view. */
const SEARCH_FROM = 9;

function TemplateList({ templates }: { templates: Template[] }): ReactNode {
  const t = useTexts(TEMPLATE_TEXTS);
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const found = templates.filter(({ name, teamName }) =>
    words.every(word => searchableText([name, teamName]).includes(word)),
  );

  return (
    <>
      {(templates.length >= SEARCH_FROM || search !== '') && (
        <TextField
          hideLabel
          label={t.search}
          placeholder={t.search}
          inputMode="search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Card>
        {found.map(({ id, name, teamName, documents, fields }) => (
          <Row
            key={id}
            icon="copy-outline"
            iconTone="primary"
            title={name}
            subtitle={joinWithDots(
              teamName,
              t.documentCount(documents.length),
              fields.length > 0 && t.fieldCount(fields.length),
            )}
            chevron
            onPress={() => router.push(routes.template(id))}
          />
        ))}
      </Card>
      <Footnote>{found.length > 0 ? t.howToAdd : t.noMatch}</Footnote>
    </>
  );
}

export function TemplatesScreen(): ReactNode {
  const t = useTexts(TEMPLATE_TEXTS);
  const { newEnvelope } = useTexts(EDITOR_TEXTS);

  return (
    <Screen
      title={t.templates}
      onRefresh={() => Promise.all([queryKeys.templates, queryKeys.bulkSends].map(readAgain))}
    >
      <QueryState query={useTemplates()}>
        {templates => (
          <>
            {templates.length > 0 ? (
              <TemplateList templates={templates} />
            ) : (
              <EmptyState icon="copy" title={t.none} message={t.noneHelp}>
                <Button
                  icon="add"
                  label={newEnvelope}
                  onPress={() => router.push(routes.newDraft)}
                />
              </EmptyState>
            )}
            <BulkSendList />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
