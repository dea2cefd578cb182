import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TEAM_ROLE_NAMES, TEAM_ROLE_RIGHTS } from '@core/messages/team';
import { TEAM_ROLES, type TeamRole } from '@core/rules/team-roles';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { TEAM_TEXTS } from '@/lang/team';

export const ROLE_ICONS: Record<TeamRole, IconName> = {
  member: 'person-outline',
  manager: 'eye-outline',
  admin: 'shield-checkmark-outline',
};

interface Props {
  value: TeamRole;
  onChange: (role: TeamRole) => void;
  disabled?: boolean;
}

export function RoleChoices({ value, onChange, disabled }: Props): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const names = useTexts(TEAM_ROLE_NAMES);
  const rights = useTexts(TEAM_ROLE_RIGHTS);
  return (
    <View role="radiogroup" aria-label={t.role}>
      <Card inner>
        {TEAM_ROLES.map(role => (
          <Row
            key={role}
            icon={ROLE_ICONS[role]}
            title={names[role]}
            subtitle={rights[role]}
            checked={role === value}
            disabled={disabled && role !== value}
            onPress={() => onChange(role)}
          />
        ))}
      </Card>
    </View>
  );
}
