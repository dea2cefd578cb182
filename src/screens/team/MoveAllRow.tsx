import { useState, type ReactNode } from 'react';
import type { Team } from '@core/schemas/team';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { useTeamWrite } from '@/features/teams/use-team-write';
import { MOVE_TEXTS } from '@/lang/team';

export function MoveAllRow({ team }: { team: Team }): ReactNode {
  const t = useTexts(MOVE_TEXTS);
  const sheet = useSheets<'question'>();
  const [movedCount, setMovedCount] = useState(0);
  const move = useTeamWrite(
    async write => {
      for (;;) {
        const step = await write('moveEnvelopes', { id: team.id, body: { all: true } });
        setMovedCount(count => count + step.moved);
        if (step.remaining === 0) return;
      }
    },
    () => sheet.close(),
  );
  const progress = movedCount > 0 ? t.moved(movedCount) : null;

  function ask(): void {
    move.reset();
    setMovedCount(0);
    sheet.open('question');
  }

  return (
    <>
      <Row
        icon="arrow-redo-outline"
        title={t.moveAll}
        subtitle={progress ?? (move.isSuccess ? t.noneLeft : null)}
        subtitleTone="good"
        chevron
        onPress={ask}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t.moveAll}
        message={t.allWarning(team.name)}
        confirmLabel={t.confirmAll}
        needsConnection
        busy={move.isPending || move.isSuccess}
        error={move.error}
        onConfirm={move.mutate}
      >
        {progress && <Notice tone="good" message={progress} />}
      </ConfirmSheet>
    </>
  );
}
