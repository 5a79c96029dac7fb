import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** The time at which the component mounted or the app last came to the foreground. */
export function useForegroundTime(): Date {
  const [time, setTime] = useState(() => new Date());
  useEffect(
    () => focusManager.subscribe(isFocused => isFocused && setTime(new Date())),
    [],
  );
  return time;
}
