import { FLAG_SUBJECT_LABELS, type PlayerSummary } from '@featherline/shared';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { IconButton, ListRow, RowGroup, Sheet } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { useOwnPlayerId } from '@/queries/account';
import { useBlockedPlayersQuery } from '@/queries/moderation';

import { FlagForm, type FlagFormValues, type FlagSubject } from './FlagForm';
import { useBlockActions } from './useBlockActions';

interface ModerationButtonProps extends FlagSubject {
  /** The account holder behind the subject, who can be blocked. The button is hidden from them. */
  author?: PlayerSummary;
  onBlocked?: () => void;
}

/** The "more" button of anything that a user wrote, with its sheet for Report and Block. */
export function ModerationButton({ author, onBlocked, ...subject }: ModerationButtonProps) {
  const ownPlayerId = useOwnPlayerId();
  const { guardWrite } = useWriteGuard();
  const { confirmAndBlock, unblockPlayer } = useBlockActions(onBlocked);
  const [sheet, setSheet] = useState({ isOpen: false, showsForm: false });
  // Held outside the sheet, so that a typed note survives its dismissal.
  const form = useForm<FlagFormValues>({ defaultValues: { note: '' } });

  if (author && author.id === ownPlayerId) return null;

  const subjectLabel = FLAG_SUBJECT_LABELS[subject.subjectType];
  const menuTitle = `${subjectLabel} options`;
  const formTitle = `Report ${subjectLabel.toLowerCase()}`;

  function closeSheet(): void {
    setSheet((current) => ({ ...current, isOpen: false }));
  }

  /** Closes the sheet first, because it would cover the sign-in screen. */
  function runAction(action: () => void): void {
    closeSheet();
    guardWrite(action);
  }

  const menu = (
    <RowGroup>
      <ListRow
        icon="flag"
        title={formTitle}
        onPress={() => runAction(() => setSheet({ isOpen: true, showsForm: true }))}
      />
      {author && (
        <BlockRow
          player={author}
          onBlock={() => runAction(() => confirmAndBlock(author))}
          onUnblock={() => runAction(() => unblockPlayer(author))}
        />
      )}
    </RowGroup>
  );

  return (
    <>
      <IconButton
        icon="more"
        accessibilityLabel={menuTitle}
        onPress={() => setSheet({ isOpen: true, showsForm: false })}
      />
      <Sheet title={sheet.showsForm ? formTitle : menuTitle} isOpen={sheet.isOpen} onClose={closeSheet}>
        {sheet.showsForm ? <FlagForm subject={subject} form={form} onSent={closeSheet} /> : menu}
      </Sheet>
    </>
  );
}

interface BlockRowProps {
  player: PlayerSummary;
  onBlock: () => void;
  onUnblock: () => void;
}

function BlockRow({ player, onBlock, onUnblock }: BlockRowProps) {
  const isBlocked = useBlockedPlayersQuery().data?.some(({ id }) => id === player.id);

  if (isBlocked) return <ListRow icon="person" title={`Unblock ${player.name}`} trailing={null} onPress={onUnblock} />;
  return <ListRow icon="block" title={`Block ${player.name}`} titleColor="danger" trailing={null} onPress={onBlock} />;
}
