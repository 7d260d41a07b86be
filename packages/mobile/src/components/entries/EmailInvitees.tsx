import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import {
  Button,
  FormTextField,
  IconButton,
  IconDisc,
  ListRow,
  type ListRowProps,
  RowGroup,
  Sheet,
} from '@/components/ui';

import { includesInvitee, type Invitee } from './invitees';

const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email('Enter a valid email address')),
});

export function EmailInviteeRow({ email, ...props }: Partial<ListRowProps> & { email: string | null }) {
  return <ListRow title={email ?? 'Invited by email'} leading={<IconDisc icon="email" size={38} />} {...props} />;
}

/** The addresses among `invitees`, and a row that adds another. */
export function EmailInvitees({ invitees, onToggle }: { invitees: Invitee[]; onToggle: (invitee: Invitee) => void }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addEmail(email: string): void {
    if (!includesInvitee(invitees, { email })) onToggle({ email });
    Keyboard.dismiss();
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup>
        {invitees
          .flatMap(({ email }) => email ?? [])
          .map((email) => (
            <EmailInviteeRow
              key={email}
              email={email}
              isHighlighted
              trailing={
                <IconButton
                  icon="close"
                  color="textMuted"
                  accessibilityLabel={`Remove ${email}`}
                  onPress={() => onToggle({ email })}
                />
              }
            />
          ))}
        <ListRow icon="email" title="Invite someone by email" onPress={() => setIsSheetOpen(true)} />
      </RowGroup>
      <Sheet title="Invite by email" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <EmailForm onSubmit={addEmail} />
      </Sheet>
    </>
  );
}

function EmailForm({ onSubmit }: { onSubmit: (email: string) => void }) {
  const form = useForm({ defaultValues: { email: '' }, resolver: zodResolver(emailFormSchema) });
  const submitForm = form.handleSubmit(({ email }) => onSubmit(email));

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Their email"
        hint="They don’t need an account yet. The invite appears when they sign in with this address."
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Add to entry" onPress={submitForm} />
    </>
  );
}
