import {
  CATEGORY_FORMAT_LABELS,
  type CategoryResponse,
  formatScoring,
  joinDetails,
  type ManagedDrawPage,
} from '@featherline/shared';
import { Button, Card, Checkbox, Input, NumberInput, SegmentedControl, Stack, Text, Title } from '@mantine/core';
import { mdiShuffleVariant } from '@mdi/js';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { formatEntryCount } from '@/components/entries/entryLabels';
import { Banner, Icon, Section } from '@/components/ui';
import { useGenerateDrawsMutation } from '@/queries/draws';
import { getColor } from '@/theme/theme';
import { buildSubmitCallbacks } from '@/utils/forms';

import { describeDrawPlan, type DrawOptions, getInitialOptions } from './drawPlan';

const QUALIFIER_OPTIONS = [
  { value: 1, label: 'Group winner' },
  { value: 2, label: 'Top two' },
];

export interface DrawOptionsFormProps {
  category: CategoryResponse;
  drawPage: ManagedDrawPage;
  onClose: () => void;
}

export function DrawOptionsForm({ category, drawPage, onClose }: DrawOptionsFormProps) {
  const { format, scoring } = category;
  const form = useForm({ defaultValues: getInitialOptions(drawPage) });
  const options = useWatch({ control: form.control, compute: (values: DrawOptions) => values });
  const { errors } = form.formState;
  const generateDraws = useGenerateDrawsMutation(category);
  const hasDraft = drawPage.items.length > 0;

  const submitForm = form.handleSubmit((body) =>
    generateDraws.mutate({ params: { path: { categoryId: category.id } }, body }, buildSubmitCallbacks(form, onClose)),
  );

  return (
    <Section title="Draw">
      <Card component="form" noValidate onSubmit={submitForm}>
        <Stack>
          <div>
            <Title order={3}>{CATEGORY_FORMAT_LABELS[format]}</Title>
            <Text size="sm" c="dimmed">
              {joinDetails(formatEntryCount(drawPage.approvedEntryCount), formatScoring(scoring))}
            </Text>
          </div>

          {format !== 'knockout' && (
            <Controller
              control={form.control}
              name="groupCount"
              rules={{ required: 'Enter the number of groups' }}
              render={({ field }) => (
                <NumberInput
                  {...field}
                  label="Number of groups"
                  min={1}
                  allowDecimal={false}
                  allowNegative={false}
                  error={errors.groupCount?.message}
                />
              )}
            />
          )}
          {format === 'groups_knockout' && (
            <Input.Wrapper label="Who goes through" labelElement="div" error={errors.qualifiersPerGroup?.message}>
              <Controller
                control={form.control}
                name="qualifiersPerGroup"
                render={({ field }) => (
                  <SegmentedControl {...field} aria-label="Who goes through" fullWidth data={QUALIFIER_OPTIONS} />
                )}
              />
            </Input.Wrapper>
          )}
          {format !== 'groups' && (
            <Checkbox {...form.register('hasThirdPlaceMatch')} label="Play a third-place match" />
          )}

          <Stack gap={4} p="sm" bdrs="md" bg={getColor('primarySurface')}>
            {describeDrawPlan(format, drawPage.approvedEntryCount, options).map((stage) => (
              <Text key={stage} size="sm" fw={600}>
                {stage}
              </Text>
            ))}
            <Text size="xs" c="dimmed">
              Seeds are spread out and the rest are drawn by lot. Players from one club are kept apart{' '}
              {format === 'knockout' ? 'in their first match' : 'in different groups'} where possible.
            </Text>
          </Stack>

          <Banner tone="danger" message={errors.root?.message} />
          <Stack gap={8}>
            <Button
              type="submit"
              size="md"
              leftSection={<Icon path={mdiShuffleVariant} />}
              loading={generateDraws.isPending}
            >
              {hasDraft ? 'Make the draw again' : 'Make the draw'}
            </Button>
            {hasDraft && (
              <Button variant="light" size="md" onClick={onClose}>
                Keep the current draft
              </Button>
            )}
            <Text size="xs" c="dimmed" ta="center">
              {hasDraft
                ? 'This replaces the draft, with its swaps and match times.'
                : 'Only your staff see it until you publish.'}
            </Text>
          </Stack>
        </Stack>
      </Card>
    </Section>
  );
}
