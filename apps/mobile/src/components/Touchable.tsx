import { type GetProps, styled } from '@tamagui/core';
import type { ReactNode } from 'react';

import { Column } from './Stack';

const TouchableFrame = styled(Column, { opacity: '1 press:0.65' });

export type TouchableProps = Omit<GetProps<typeof TouchableFrame>, 'onPress'> & {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
};

export interface Action {
  label: string;
  onPress(): void;
}

/** The base of every control: it has a role and a label, and dims while pressed. */
export function Touchable({ label, onPress, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <TouchableFrame
      accessible
      // Android sends the clicks of TalkBack, Switch Access and keyboards only to a focusable view.
      tabIndex={0}
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      onPress={() => {
        if (!disabled) onPress();
      }}
      {...props}
    />
  );
}
