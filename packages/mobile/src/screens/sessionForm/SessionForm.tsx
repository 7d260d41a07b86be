import { applyServerErrors, type SessionResponse } from '@featherline/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, Controller, useForm, useWatch } from 'react-hook-form';

import { summarizeErrors } from '@/components/sessions/formValues';
import { ScoringField } from '@/components/sessions/ScoringField';
import {
  Banner,
  Column,
  FormFooter,
  FormTextField,
  NavigationBar,
  Row,
  Screen,
  ScrollContent,
  WriteButton,
} from '@/components/ui';
import { useDiscardWarning } from '@/hooks/useDiscardWarning';
import { playSuccessHaptic } from '@/utils/haptics';

import { PinField } from './PinField';
import { ScheduleFields } from './ScheduleFields';
import { type SessionFields, sessionFormSchema, type SessionFormValues } from './sessionFormValues';

interface SessionFormProps {
  title: string;
  submitLabel: string;
  /** Shown above the date and times. */
  scheduleNotice?: string;
  defaultValues: SessionFormValues;
  saveSession: (fields: SessionFields) => Promise<SessionResponse>;
  onSaved: (session: SessionResponse) => void;
}

export function SessionForm({ defaultValues, ...props }: SessionFormProps) {
  const form = useForm({ defaultValues, resolver: zodResolver(sessionFormSchema) });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const venue = useWatch({ control, name: 'venue' });
  const { allowNavigation } = useDiscardWarning(isDirty);

  const submitForm = form.handleSubmit(async (fields) => {
    try {
      const session = await props.saveSession(fields);
      playSuccessHaptic();
      allowNavigation();
      props.onSaved(session);
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const footer = (
    <FormFooter errorMessage={summarizeErrors(errors)}>
      <WriteButton fill label={props.submitLabel} isBusy={isSubmitting} onPress={submitForm} />
    </FormFooter>
  );

  return (
    <Screen header={<NavigationBar title={props.title} backIcon="close" />} footer={footer}>
      <ScrollContent>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Tuesday club night"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('venue')}
        />
        <FormTextField
          control={control}
          name="venue"
          label="Venue"
          placeholder="Hall and street"
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="pin"
          render={({ field }) => <PinField venue={venue} value={field.value} onChange={field.onChange} />}
        />
        <Banner message={props.scheduleNotice} />
        <ScheduleFields control={control} />
        <AdmissionFields control={control} />
        <Controller
          control={control}
          name="scoring"
          render={({ field }) => <ScoringField value={field.value} onChange={field.onChange} errors={errors.scoring} />}
        />
      </ScrollContent>
    </Screen>
  );
}

function AdmissionFields({ control }: { control: Control<SessionFormValues, unknown, SessionFields> }) {
  const numberProps = { control, inputMode: 'numeric', maxLength: 3, selectTextOnFocus: true } as const;
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormTextField {...numberProps} name="capacity" label="Capacity" hint="Including you" />
        </Column>
        <Column fill>
          <FormTextField {...numberProps} name="courtCount" label="Courts" hint="Optional" />
        </Column>
      </Row>
      <FormTextField control={control} name="levelNote" label="Level (optional)" placeholder="All levels" />
      <FormTextField control={control} name="feeNote" label="Fee (optional)" placeholder="£5 on the door" />
    </>
  );
}
