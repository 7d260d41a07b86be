import type { EventOverview } from '@featherline/shared';
import { Button, Stack, Text, Title } from '@mantine/core';
import { Link } from 'react-router';

import { ExportMenu } from '@/components/events/ExportMenu';

import classes from './NextStepCard.module.css';
import { buildStepPath, NEXT_STEPS } from './nextSteps';
import { StatusButton } from './StatusButton';

/** A doubles court from above, in centimetres. */
const COURT_PATH =
  'M0 0H1340V610H0ZM0 46H1340M0 564H1340M76 0V610M472 0V610M670 0V610M868 0V610M1264 0V610M0 305H472M868 305H1340';

type NextStepProps = Pick<EventOverview, 'nextStep' | 'categories'>;

export function NextStepCard({ nextStep, categories }: NextStepProps) {
  const { title, message } = NEXT_STEPS[nextStep];

  return (
    <Stack component="section" aria-label="Next step" className={classes.card} gap={4} align="flex-start">
      <svg aria-hidden viewBox="-4 -4 1348 618" className={classes.court}>
        <path d={COURT_PATH} />
      </svg>
      <Text fz={11} fw={700} tt="uppercase" lts="0.06em">
        Next step
      </Text>
      <Title order={2} fz={20}>
        {title}
      </Title>
      <Text size="sm" mb="sm">
        {message}
      </Text>
      <NextStepButton nextStep={nextStep} categories={categories} />
    </Stack>
  );
}

function NextStepButton({ nextStep, categories }: NextStepProps) {
  const { action } = NEXT_STEPS[nextStep];
  if (action === 'export') return <ExportMenu variant="onBrand" />;
  if ('status' in action) return <StatusButton change={action} variant="onBrand" />;

  return (
    <Button component={Link} to={buildStepPath(action.path, categories)} variant="onBrand">
      {action.label}
    </Button>
  );
}
