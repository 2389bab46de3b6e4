import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const DEBOUNCE_MS = 300;
/** The contract's limit for `q`. */
const MAX_SEARCH_LENGTH = 300;

interface SearchFieldProps {
  placeholder: string;
  /** The text being searched for. Changing it replaces the field's text. */
  value: string;
  /** Called when typing pauses, so that a keystroke renders only this field. */
  onSearch(text: string): void;
  onSubmit?(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  placeholder,
  value,
  onSearch,
  onSubmit,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [pendingText, setPendingText] = useState<string>();
  const text = pendingText ?? value;
  const searchDebounced = useDebouncedCallback((searchText: string) => {
    onSearch(searchText);
    setPendingText(undefined);
  }, DEBOUNCE_MS);

  function changeText(newText: string): void {
    setPendingText(newText);
    searchDebounced(newText);
  }

  function clearText(): void {
    changeText('');
    searchDebounced.flush();
  }

  return (
    <Input
      isPill
      role="searchbox"
      label={placeholder}
      placeholder={placeholder}
      value={text}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      onChangeText={changeText}
      onSubmitEditing={() => {
        searchDebounced.flush();
        onSubmit?.(text);
      }}
      leading={<Icon name="magnify" color="textMuted" />}
      trailing={
        text ? (
          <IconButton
            icon="close-circle"
            color="textMuted"
            height={46}
            hitSlop={1}
            label={t('actions.clearSearch')}
            onPress={clearText}
          />
        ) : null
      }
    />
  );
}
