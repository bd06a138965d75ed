import { useLayoutEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// iOS never shows a modal that opens while another is leaving.
const LEAVING_MS = Platform.OS === 'ios' ? 150 : 0;

let closedAt = -Infinity;

function takeTurn(show: () => void): () => void {
  const isOneLeaving = Math.abs(Date.now() - closedAt) < LEAVING_MS;
  const timer = isOneLeaving ? setTimeout(show, LEAVING_MS) : undefined;
  Keyboard.dismiss();
  if (!isOneLeaving) show();
  return () => {
    clearTimeout(timer);
    closedAt = Date.now();
  };
}

/** True once a new sheet may show: the screen's keyboard is put away, and the sheet before it has left. */
export function useSheetTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(false);
  useLayoutEffect(() => takeTurn(() => setHasTurn(true)), []);
  return hasTurn;
}
