import { formatCount } from '@featherline/shared';
import { useState } from 'react';

import { getInviteErrorMessage } from '@/components/entries/entryLabels';
import { InviteePicker } from '@/components/entries/InviteePicker';
import { INVITEE_LIMITS, isDoubles } from '@/components/entries/invitees';
import { Button } from '@/components/ui';

import { StepScreen } from './StepScreen';
import type { StepProps } from './useRegistrationFlow';

export function PlayersStep({ flow, category }: StepProps) {
  const [isValidated, setIsValidated] = useState(false);
  const { invitees } = flow.draft;
  const { minCount, maxCount } = INVITEE_LIMITS[category.discipline];
  const missingCount = minCount - invitees.length;

  const texts = isDoubles(category.discipline)
    ? { title: 'Who is your partner?', hint: 'they have', error: 'Pick a partner' }
    : {
        title: 'Who is in your team?',
        hint: `pick ${minCount === maxCount ? minCount : `${minCount} to ${maxCount}`} teammates. They have`,
        error: `Pick ${formatCount(missingCount, 'more teammate')}`,
      };

  function openReview(): void {
    if (missingCount > 0) setIsValidated(true);
    else flow.openNextStep();
  }

  return (
    <StepScreen
      flow={flow}
      title={texts.title}
      description={`${category.name} · ${texts.hint} 72 hours to accept.`}
      errorMessage={isValidated && missingCount > 0 ? texts.error : getInviteErrorMessage(flow.submitError)}
      primaryButton={<Button fill label="Review entry" onPress={openReview} />}
    >
      <InviteePicker
        categoryId={category.id}
        maxCount={maxCount}
        invitees={invitees}
        onChange={(changedInvitees) => flow.updateDraft({ invitees: changedInvitees })}
      />
    </StepScreen>
  );
}
