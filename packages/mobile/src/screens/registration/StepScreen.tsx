import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Button,
  Column,
  FormFooter,
  HeaderContent,
  NavigationBar,
  ProgressBar,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import type { RegistrationFlow } from './useRegistrationFlow';

interface StepScreenProps {
  flow: RegistrationFlow;
  title: string;
  description: string;
  errorMessage: string | undefined;
  primaryButton: ReactNode;
  children: ReactNode;
}

export function StepScreen({ flow, title, description, errorMessage, primaryButton, children }: StepScreenProps) {
  const hasPreviousStep = flow.stepIndex > 0;
  useHardwareBack(useIsFocused() && hasPreviousStep, flow.openPreviousStep);

  return (
    <Screen
      header={<StepHeader flow={flow} />}
      footer={
        <FormFooter errorMessage={errorMessage}>
          {hasPreviousStep && (
            <Button variant="secondary" label="Back" isDisabled={flow.isSubmitting} onPress={flow.openPreviousStep} />
          )}
          {primaryButton}
        </FormFooter>
      }
    >
      <ScrollContent>
        <Column gap="xs">
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5} style={{ fontSize: 24, lineHeight: 30 }}>
            {title}
          </Text>
          <Text color="textMuted">{description}</Text>
        </Column>
        {children}
      </ScrollContent>
    </Screen>
  );
}

function StepHeader({ flow: { event, stepIndex, stepCount } }: { flow: RegistrationFlow }) {
  const isNarrow = useIsNarrowLayout();
  const fullLabel = `Step ${stepIndex + 1} of ${stepCount}`;
  const stepLabel = (
    <Text variant="caption" color="textMuted" aria-label={fullLabel} style={{ paddingHorizontal: spacing.md }}>
      {isNarrow ? `${stepIndex + 1}/${stepCount}` : fullLabel}
    </Text>
  );

  return (
    <>
      <NavigationBar backIcon="close" title={event.name} actions={stepLabel} />
      <HeaderContent>
        <Row gap="xs" style={{ paddingBottom: spacing.xs }}>
          {Array.from({ length: stepCount }, (_, index) => (
            <Column key={index} fill>
              <ProgressBar fraction={index <= stepIndex ? 1 : 0} />
            </Column>
          ))}
        </Row>
      </HeaderContent>
    </>
  );
}
