import { z } from 'zod';

import { command } from '../contract';
import { idSchema } from '../input/schemas';
import { ADMINS } from '../user';
import { movementSchema } from './movement';
import { programSchema } from './program';

const setArchived = command(ADMINS, z.object({ id: idSchema, archived: z.boolean() }));

export const programsContracts = {
  saveMovement: command(ADMINS, movementSchema),
  setMovementArchived: setArchived,
  saveStudioProgram: command(ADMINS, programSchema),
  setProgramArchived: setArchived,
};
