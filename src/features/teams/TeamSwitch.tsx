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

const MAX_CHIP_WIDTH = 164;

/** Chooses whose envelopes the Inbox shows. Someone with no team sees nothing. */
export function TeamSwitch({ look = 'chip' }: { look?: 'chip' | 'card' }): ReactNode {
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
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={[styles.face, styles[look]]}>
          <Icon
            name={team ? 'business-outline' : 'person-outline'}
            size={isCard ? undefined : 16}
            tone="primary"
          />
          <View style={styles.words}>
            <Text variant="label" numberOfLines={1}>
              {shown}
            </Text>
            {isCard && team && (
              <Text variant="caption" tone="neutral">
                {t.team}
              </Text>
            )}
          </View>
          <Icon name="chevron-down" size={16} tone="neutral" />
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
  face: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  chip: {
    maxWidth: MAX_CHIP_WIDTH,
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  card: {
    minHeight: ROW_HEIGHT,
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
}));
