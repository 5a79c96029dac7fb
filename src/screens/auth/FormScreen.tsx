import type { PropsWithChildren } from 'react';

import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';

/** Moves the title into the header while the keyboard needs the space. */
export function FormScreen({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen
      header={<BackHeader title={isKeyboardVisible ? title : undefined} />}
    >
      {!isKeyboardVisible && (
        <Typography role="heading" variant="display">
          {title}
        </Typography>
      )}
      {children}
    </Screen>
  );
}
