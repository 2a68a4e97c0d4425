import { create } from 'zustand';

export interface OpenOverlay {
  id: string;
  close: () => void;
}

/** The open sheets and dialogs, lowest first. Only the last one takes input. */
export const useOverlays = create<{ open: OpenOverlay[] }>(() => ({ open: [] }));

/** A sheet belongs to its screen, and must not stay on top of the next one. */
export function closeOverlays(): void {
  for (const overlay of useOverlays.getState().open) overlay.close();
}
