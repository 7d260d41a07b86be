import { joinDetails } from '@featherline/shared';
import { Combobox, TextInput, type TextInputProps, useCombobox } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { mdiAccountCheckOutline } from '@mdi/js';
import type { Ref } from 'react';

import { Icon, RowText } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useEntrantSearchQuery, usePlayerSearchQuery } from '@/queries/entries';
import { matchesSearchQuery } from '@/utils/search';

const SEARCH_DELAY_MS = 200;
const MAX_SUGGESTION_COUNT = 20;

/** `playerId` is null for a name that was typed rather than chosen. */
export interface PlayerChoice {
  name: string;
  playerId: string | null;
}

interface PlayerPickerProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  ref?: Ref<HTMLInputElement>;
  value: PlayerChoice;
  onChange: (choice: PlayerChoice) => void;
}

/** A name input that suggests the event's players and account holders. */
export function PlayerPicker({ value, onChange, ...inputProps }: PlayerPickerProps) {
  const combobox = useCombobox();
  const [searchText] = useDebouncedValue(value.playerId ? '' : value.name.trim(), SEARCH_DELAY_MS);
  const suggestions = usePlayerSuggestions(value.name ? searchText : '');

  function selectSuggestion(playerId: string) {
    const suggestion = suggestions.find(({ id }) => id === playerId);
    if (suggestion) onChange({ name: suggestion.name, playerId });
    combobox.closeDropdown();
  }

  function changeName(name: string) {
    onChange({ name, playerId: null });
    combobox.resetSelectedOption();
    combobox.openDropdown();
  }

  return (
    <Combobox store={combobox} shadow="md" onOptionSubmit={selectSuggestion}>
      <Combobox.Target>
        <TextInput
          {...inputProps}
          value={value.name}
          rightSection={value.playerId && <Icon path={mdiAccountCheckOutline} color="primary" />}
          onChange={(event) => changeName(event.currentTarget.value)}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown hidden={suggestions.length === 0}>
        <Combobox.Options aria-label="Suggestions" mah={260} style={{ overflowY: 'auto' }}>
          {suggestions.map(({ id, name, detail }) => (
            <Combobox.Option key={id} value={id}>
              <RowText title={name} detail={detail} />
            </Combobox.Option>
          ))}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
}

function usePlayerSuggestions(searchText: string) {
  const entrants = useEntrantSearchQuery(useManagedEvent().id, searchText).data?.items ?? [];
  const players = usePlayerSearchQuery(searchText).data?.items ?? [];
  const otherAccounts = players.filter(({ id, userId }) => userId && !entrants.some(({ player }) => player.id === id));

  const suggestions = [
    ...entrants.map(({ player, formData, hasAccount }) => ({
      ...player,
      detail: joinDetails(
        'In this tournament',
        formData.club,
        formData.birthYear?.toString(),
        hasAccount && 'gets an invite',
      ),
    })),
    ...otherAccounts.map((player) => ({
      ...player,
      detail: joinDetails('Has the app', player.clubName, 'gets an invite'),
    })),
  ];
  // The server's search also matches clubs.
  return suggestions.filter(({ name }) => matchesSearchQuery(name, searchText)).slice(0, MAX_SUGGESTION_COUNT);
}
