import type { ComponentProps, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { nameKey } from '@core/templates/names';
import { readValue } from '@core/fields/value';
import { FIELD_KINDS, FieldKind, FieldName } from '@core/schemas/template-field';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useSchemaForm } from '@/components/use-schema-form';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { space } from '@/theme';
import type { NamedField } from './placed-boxes';

const NEW_FIELD: NamedField = { name: '', kind: 'text', required: true };
const NOTHING_TO_SAVE = { isPending: false, isSuccess: false, error: null };
const EXAMPLES = { text: '', date: '31/01/2027', amount: '250000' };

interface Props extends Pick<ComponentProps<typeof FormSheet>, 'sheet'> {
  /** Without one, a new field is named. */
  field?: NamedField;
  others: NamedField[];
  mutation?: ComponentProps<typeof FormSheet>['mutation'];
  onSubmit: (field: NamedField) => void;
  onShow?: () => void;
  /** A field that cannot be removed cannot be renamed either. */
  onRemove?: () => void;
}

export function FieldFormSheet(props: Props): ReactNode {
  const { sheet, field, others, mutation = NOTHING_TO_SAVE, onSubmit, onShow, onRemove } = props;
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const isNameFixed = field !== undefined && !onRemove;
  const isFree = (name: string): boolean =>
    name === field?.name || others.every(other => nameKey(other.name) !== nameKey(name));
  const schema = v.object({
    name: isNameFixed ? v.string() : v.pipe(FieldName, v.check(isFree, t.fieldTaken)),
    kind: FieldKind,
    required: v.boolean(),
  });
  const { control, formState, setValue, handleSubmit } = useSchemaForm(schema, field ?? NEW_FIELD);
  const [kind, required] = useWatch({ control, name: ['kind', 'required'] });
  const example = readValue({ kind, required: false }, EXAMPLES[kind]).text;

  return (
    <FormSheet
      sheet={sheet}
      title={field ? t.editField : t.newField}
      submitLabel={field ? common.save : t.placeField}
      dirty={formState.isDirty}
      mutation={mutation}
      onSubmit={handleSubmit(named => onSubmit(named))}
    >
      <FormField
        control={control}
        name="name"
        label={t.fieldName}
        hint={isNameFixed ? t.nameIsFixed : t.fieldNameHint}
        editable={!isNameFixed}
        autoFocus={!field}
      />
      <View style={{ gap: space.xs }}>
        <Segmented
          label={t.kind}
          options={FIELD_KINDS.map(value => ({ value, label: t[value] }))}
          value={kind}
          onChange={chosen => setValue('kind', chosen, { shouldDirty: true })}
        />
        <Text variant="caption" tone="neutral" center>
          {example ? t.shows(example) : t.textShows}
        </Text>
      </View>
      <Card inner>
        <Row
          icon="remove-circle-outline"
          title={t.mayBeBlank}
          trailing={
            <Toggle
              label={t.mayBeBlank}
              on={!required}
              onChange={on => setValue('required', !on, { shouldDirty: true })}
            />
          }
        />
        {onShow && (
          <Row
            icon="eye-outline"
            title={t.showOnPage}
            chevron
            disabled={formState.isDirty}
            onPress={() => sheet.close(onShow)}
          />
        )}
        {onRemove && (
          <Row icon="trash-outline" tone="bad" title={t.removeField} onPress={onRemove} />
        )}
      </Card>
    </FormSheet>
  );
}
