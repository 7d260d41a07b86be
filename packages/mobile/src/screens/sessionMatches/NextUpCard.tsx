import { joinDetails, type SessionResponse } from '@featherline/shared';

import { Card, Column, QueryState, Row, Section, Skeleton, WriteButton } from '@/components/ui';
import { createStyles, spacing } from '@/constants/theme';

import { AddMatchButton } from './AddMatchButton';
import { NextUpLineUp } from './NextUpLineUp';
import { SittingOutList } from './SittingOutList';
import { useNextUp } from './useNextUp';

export function NextUpCard({ session }: { session: SessionResponse }) {
  const styles = useStyles();
  const nextUp = useNextUp(session);
  const court = nextUp.query.data?.court;

  const skeleton = (
    <Column gap="sm">
      <Skeleton height={38} />
      <Skeleton height={38} />
      <Skeleton width="70%" />
    </Column>
  );

  return (
    <Card style={styles.card}>
      <Section
        title={joinDetails('Next up', court === null ? 'All courts busy' : court)}
        action={nextUp.canShuffle ? { label: 'Shuffle', onPress: nextUp.shuffleLineUp } : undefined}
      />
      <QueryState isInline query={nextUp.query} skeleton={skeleton} errorTitle="Couldn’t suggest a match">
        {(nextMatch) => <NextUpLineUp session={session} nextUp={nextUp} nextMatch={nextMatch} />}
      </QueryState>
      <SittingOutList session={session} />
      <Row align="stretch" style={styles.buttons}>
        <WriteButton
          fill
          label="Start match"
          isDisabled={!nextUp.canStart}
          isBusy={nextUp.isStarting}
          onPress={nextUp.startMatch}
        />
        <AddMatchButton fill sessionId={session.id} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, borderWidth: 2, borderColor: colors.primary },
  buttons: { marginTop: spacing.xs },
}));
