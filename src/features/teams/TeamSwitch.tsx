import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mayInTeam } from '@core/rules/team-roles';
import { useTeams } from '@/api/teams';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { TEAM_SWITCH_TEXTS } from '@/lang/team-switch';
import { opacity, radius, ROW_HEIGHT, space, TOUCH_TARGET } from '@/theme';
import { TeamChoices } from './TeamChoices';
import { useChooseTeam, useCurrentTeam } from './use-current-team';

/** Chooses whose envelopes the Inbox shows. Someone with no team sees nothing. */
export function TeamSwitch({ look = 'line' }: { look?: 'line' | 'card' }): ReactNode {
  const t = useTexts(TEAM_SWITCH_TEXTS);
  const styles = useStyles();
  const hasTeams = useTeams().length > 0;
  const team = useCurrentTeam();
  const chooseTeam = useChooseTeam();
  const sheet = useSheets<'choices'>();
  if (!hasTeams) return null;

  const shown = team?.name ?? t.mine;
  const isCard = look === 'card';
  return (
    <>
      <Touchable
        role="button"
        aria-label={t.label(shown)}
        onPress={() => sheet.open('choices')}
        style={({ pressed }) => [
          styles.target,
          !isCard && styles.underTitle,
          pressed && styles.pressed,
        ]}
      >
        <View style={[styles.face, styles[look]]}>
          <Icon
            name={team ? 'business-outline' : 'person-outline'}
            size={isCard ? undefined : 16}
            tone="primary"
          />
          <View style={styles.words}>
            <Text
              variant="label"
              tone={isCard ? undefined : 'primary'}
              numberOfLines={isCard ? 2 : 1}
            >
              {shown}
            </Text>
          </View>
          <Icon name="chevron-down" size={16} tone={isCard ? 'neutral' : 'primary'} />
        </View>
      </Touchable>
      <Sheet {...sheet.props} title={t.title}>
        <TeamChoices
          label={t.title}
          own={{ title: t.mine, subtitle: t.mineMeans }}
          describe={({ role }) => (mayInTeam('oversee', role) ? t.allOfTeam : t.ownInTeam)}
          teamId={team?.id ?? null}
          onChoose={teamId => sheet.close(() => chooseTeam(teamId))}
        />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(colors => ({
  target: { minHeight: TOUCH_TARGET, paddingVertical: space.xs - 1, borderRadius: radius.card },
  underTitle: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    marginTop: -space.sm,
    marginLeft: space.md,
  },
  face: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  line: { paddingHorizontal: space.xs },
  card: {
    minHeight: ROW_HEIGHT,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
}));
