import { formatDateRange, getErrorMessage, joinDetails } from '@featherline/shared';

import { EmailInviteeRow } from '@/components/entries/EmailInvitees';
import { parseEntryForm } from '@/components/entries/entryForm';
import { EntryFormSummary } from '@/components/entries/EntryFormSummary';
import { formatCategoryTitle } from '@/components/entries/entryLabels';
import { isDoubles } from '@/components/entries/invitees';
import { EligibilitySection } from '@/components/events/EligibilitySection';
import { PlayerRow } from '@/components/players/PlayerRow';
import { DateTile, ListRow, RowGroup, Section, WriteButton } from '@/components/ui';
import type { RegistrationStep } from '@/store/registrationDrafts';

import { StepScreen } from './StepScreen';
import type { StepProps } from './useRegistrationFlow';

export function ReviewStep({ flow, category }: StepProps) {
  const { event, draft, submitError } = flow;

  function buildChangeAction(step: RegistrationStep) {
    return { label: 'Change', accessibilityLabel: `Change ${step}`, onPress: () => flow.openStep(step) };
  }

  return (
    <StepScreen
      flow={flow}
      title="Review your entry"
      description="The organiser then approves or rejects it."
      errorMessage={submitError ? getErrorMessage(submitError) : undefined}
      primaryButton={
        <WriteButton
          fill
          label={submitError ? 'Retry' : 'Submit entry'}
          isBusy={flow.isSubmitting}
          onPress={() => flow.submitEntry(category)}
        />
      }
    >
      <Section title="Category" action={buildChangeAction('category')}>
        <RowGroup>
          <ListRow
            title={formatCategoryTitle(category.name, category.discipline)}
            subtitle={joinDetails(formatDateRange(event.startDate, event.endDate), event.venue)}
            leading={<DateTile calendarDate={event.startDate} tone="primary" />}
          />
          {category.discipline === 'team' && <ListRow title="Team" value={draft.details.teamName} />}
        </RowGroup>
      </Section>

      {draft.invitees.length > 0 && (
        <Section title={isDoubles(category.discipline) ? 'Partner' : 'Teammates'} action={buildChangeAction('players')}>
          <RowGroup>
            {draft.invitees.map(({ player, email }) =>
              player ? <PlayerRow key={player.id} player={player} /> : <EmailInviteeRow key={email} email={email} />,
            )}
          </RowGroup>
        </Section>
      )}

      <Section title="Your details" action={buildChangeAction('details')}>
        <EntryFormSummary formData={parseEntryForm(draft.details)} />
      </Section>
      <EligibilitySection event={event} />
    </StepScreen>
  );
}
