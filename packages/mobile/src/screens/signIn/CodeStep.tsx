import { ApiError, type UserResponse } from '@featherline/shared';
import { useState } from 'react';

import { Button, Column, FieldError, RetryButton, Text, TextButton } from '@/components/ui';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/queries/account';
import { showToast } from '@/store/toast';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  email: string;
  onVerified: (user: UserResponse) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps) {
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCodeMutation();
  const requestCode = useRequestCodeMutation();
  const canRetry = verifyCode.error instanceof ApiError && verifyCode.error.isTransient;

  function submitCode(completeCode: string): void {
    verifyCode.mutate({ body: { email, code: completeCode } }, { onSuccess: ({ user }) => onVerified(user) });
  }

  function updateCode(newCode: string): void {
    if (verifyCode.isPending) return;
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  function resendCode(): void {
    updateCode('');
    requestCode.mutate({ body: { email } }, { onSuccess: () => showToast('We’ve sent a new code') });
  }

  return (
    <>
      <StepHeading icon="email" title="Check your email">
        Enter the 6-digit code we sent to <Text variant="row">{email}</Text>
      </StepHeading>
      <Column gap="sm">
        <CodeInput value={code} onChange={updateCode} isInvalid={verifyCode.isError && !canRetry} />
        <FieldError message={(verifyCode.error ?? requestCode.error)?.message} />
      </Column>
      {canRetry && <RetryButton onPress={() => submitCode(code)} />}
      <Button
        variant="secondary"
        label={verifyCode.isPending ? 'Checking your code' : 'Send a new code'}
        isBusy={verifyCode.isPending || requestCode.isPending}
        onPress={resendCode}
      />
      <Column align="center">
        <TextButton label="Use a different email" onPress={onChangeEmail} />
      </Column>
    </>
  );
}
