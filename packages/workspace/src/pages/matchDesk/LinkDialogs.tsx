import type { MatchResponse } from '@featherline/shared';
import { Button, Center, Stack, Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import { Link } from 'react-router';

import { formatPairing } from '@/components/matches/matchLabels';
import { CopyField, Dialog } from '@/components/ui';
import { useAbsoluteUrl } from '@/hooks/useAbsoluteUrl';
import { isInWebView } from '@/utils/embedding';
import { getUmpirePadPath, getVenueDisplayPath } from '@/utils/matchDayPaths';

// The quiet zone that the QR code standard requires, in modules.
const QR_MARGIN_SIZE = 4;

interface LinkDialogProps {
  title: string;
  message: string;
  path: string;
  opensNewTab?: boolean;
  onClose: () => void;
}

function LinkDialog({ title, message, path, opensNewTab, onClose }: LinkDialogProps) {
  const url = useAbsoluteUrl(path);

  return (
    <Dialog title={title} onClose={onClose}>
      <Stack gap="sm">
        <Text size="sm" c="dimmed">
          {message}
        </Text>
        <Center>
          <QRCodeSVG title="QR code" value={url} size={240} marginSize={QR_MARGIN_SIZE} style={{ borderRadius: 14 }} />
        </Center>
        <CopyField label="Link" value={url} />
        <Button component={Link} to={path} target={opensNewTab ? '_blank' : undefined} size="md" data-autofocus>
          Open on this device
        </Button>
      </Stack>
    </Dialog>
  );
}

export function PadLinkDialog({ match, onClose }: { match: MatchResponse; onClose: () => void }) {
  return (
    <LinkDialog
      title="Umpire pad"
      message={`Scan this to score ${formatPairing(match)}. The umpire must be a scorer or organiser of this tournament.`}
      path={getUmpirePadPath(match)}
      onClose={onClose}
    />
  );
}

export function DisplayLinkDialog({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  return (
    <LinkDialog
      title="Venue display"
      message="Live scores and the next matches on each court, for a hall screen or a phone. It needs no sign-in."
      path={getVenueDisplayPath(eventId)}
      opensNewTab={!isInWebView()}
      onClose={onClose}
    />
  );
}
