import type { MovementContent } from '@/domain/programs/records';

import { PILATES_MOVEMENTS } from './pilates';
import { YOGA_MOVEMENTS } from './yoga';

export type StarterMovementId = keyof typeof PILATES_MOVEMENTS | keyof typeof YOGA_MOVEMENTS;

/** Each has a looping video at clips/ID.mp4 and a thumbnail at clips/ID.jpg. */
export const STARTER_MOVEMENTS: Record<string, MovementContent> = {
  ...PILATES_MOVEMENTS,
  ...YOGA_MOVEMENTS,
};
