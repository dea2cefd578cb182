import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { NewMember } from '@core/schemas/team';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { useSchemaForm } from '@/components/use-schema-form';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { useTeamWrite } from '@/features/teams/use-team-write';
import { TEAM_TEXTS } from '@/lang/team';
import { RoleChoices } from './RoleChoices';

export function InviteSheet({ sheet, teamId }: { sheet: SheetControl; teamId: string }): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const form = useSchemaForm(NewMember, { email: '', role: 'member' });
  const { control } = form;
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const inviting = useTeamWrite(
    (write, body: NewMember) => write('inviteMember', { id: teamId, body }),
    () => sheet.close(),
  );

  return (
    <FormSheet
      sheet={sheet}
      title={t.invite}
      submitLabel={t.sendInvitation}
      dirty={Boolean(form.formState.dirtyFields.email)}
      mutation={inviting}
      onSubmit={form.handleSubmit(body => inviting.mutate(body))}
    >
      <FormField
        control={control}
        name="email"
        label={t.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <RoleChoices value={role} onChange={setRole} />
    </FormSheet>
  );
}
