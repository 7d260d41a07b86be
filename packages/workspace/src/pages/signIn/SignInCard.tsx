import { Card, Center, Stack, Text, Title } from '@mantine/core';
import type { FormEventHandler, ReactNode } from 'react';

import { Logo } from '@/components/ui';

interface SignInCardProps {
  title: string;
  message: ReactNode;
  onSubmit: FormEventHandler;
  children: ReactNode;
}

export function SignInCard({ title, message, onSubmit, children }: SignInCardProps) {
  return (
    <Center component="main" mih="90dvh" p="md">
      <Stack w="100%" maw={400} gap="lg" align="center">
        <Stack gap={0} align="center">
          <Logo />
          <Text size="sm" fw={500} c="dimmed">
            Organiser workspace
          </Text>
        </Stack>
        <Card component="form" noValidate w="100%" padding="xl" onSubmit={onSubmit}>
          <Stack>
            <Stack gap={6}>
              <Title>{title}</Title>
              <Text size="sm" c="dimmed">
                {message}
              </Text>
            </Stack>
            {children}
          </Stack>
        </Card>
      </Stack>
    </Center>
  );
}
