import { DISCIPLINES, getErrorMessage } from '@featherline/shared';

import { INVITEE_LIMITS } from '@/components/entries/invitees';
import { CapacityTag } from '@/components/events/CapacityTag';
import { EligibilitySection } from '@/components/events/EligibilitySection';
import { Button, ListRow, OptionRow, RowGroup, Tag } from '@/components/ui';

import { getAvailableCategories } from './steps';
import { StepScreen } from './StepScreen';
import type { RegistrationFlow, StepProps } from './useRegistrationFlow';

export function CategoryStep({ flow }: { flow: RegistrationFlow }) {
  const { event, submitError } = flow;
  const availableCategories = getAvailableCategories(flow);
  const canContinue = availableCategories.some((category) => category === flow.category);

  return (
    <StepScreen
      flow={flow}
      title="Choose a category"
      description={
        availableCategories.length > 0
          ? 'One at a time. You can enter another afterwards.'
          : 'There’s no category left for you to enter. A place opens up if someone withdraws.'
      }
      errorMessage={submitError ? getErrorMessage(submitError) : undefined}
      primaryButton={<Button fill label="Continue" isDisabled={!canContinue} onPress={flow.openNextStep} />}
    >
      {event.categories.length > 0 && (
        <RowGroup>
          {event.categories.map((category) => (
            <CategoryRow
              key={category.id}
              flow={flow}
              category={category}
              isAvailable={availableCategories.includes(category)}
            />
          ))}
        </RowGroup>
      )}
      <EligibilitySection event={event} />
    </StepScreen>
  );
}

function CategoryRow({ flow, category, isAvailable }: StepProps & { isAvailable: boolean }) {
  const rowProps = {
    title: category.name,
    subtitle: DISCIPLINES[category.discipline].label,
    tag: <AvailabilityTag flow={flow} category={category} />,
  };

  function selectCategory(): void {
    const invitees = flow.draft.invitees.slice(0, INVITEE_LIMITS[category.discipline].maxCount);
    flow.updateDraft({ step: 'category', categoryId: category.id, invitees });
  }

  if (!isAvailable) return <ListRow {...rowProps} accessible titleColor="textMuted" />;
  return <OptionRow {...rowProps} isSelected={category === flow.category} onPress={selectCategory} />;
}

function AvailabilityTag({ flow, category }: StepProps) {
  if (flow.enteredCategoryIds.includes(category.id)) return <Tag tone="primary" label="You’re entered" />;
  if (category.hasPublishedDraw) return <Tag tone="warning" label="Draw published" />;
  return <CapacityTag category={category} />;
}
