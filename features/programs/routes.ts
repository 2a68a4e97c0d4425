import { ADMINS, MEMBERS } from '@/domain/user';
import type { Routes } from '@/services/navigation';

import { ProgramEditorScreen } from './editor/program-editor-screen';
import { ManageProgramsScreen } from './manage-programs-screen';
import { ProgramScreen } from './program-screen';
import { MovementEditorScreen } from '../movements/movement-editor-screen';
import { MovementScreen } from '../movements/movement-screen';
import { MovementsScreen } from '../movements/movements-screen';
import { ProgressScreen } from '../workout/progress-screen';
import { WorkoutScreen } from '../workout/workout-screen';

declare module '@/services/navigation' {
  interface ScreenParams {
    Program: { programId: string };
    ProgramEditor: { programId?: string } | undefined;
    ManagePrograms: undefined;
    Movements: undefined;
    Movement: { movementId: string };
    MovementEditor: { movementId?: string } | undefined;
    ManageMovements: undefined;
    Workout: undefined;
    Progress: undefined;
  }
}

const MEMBERS_AND_ADMINS = [...MEMBERS, ...ADMINS];

export const programsRoutes: Routes = {
  Program: { path: 'programs/:programId', access: MEMBERS_AND_ADMINS, screen: () => ProgramScreen },
  ProgramEditor: {
    path: 'program-editor/:programId?',
    access: MEMBERS_AND_ADMINS,
    screen: () => ProgramEditorScreen,
  },
  ManagePrograms: { path: 'content/programs', access: ADMINS, screen: () => ManageProgramsScreen },
  Movements: { path: 'movements', access: MEMBERS, screen: () => MovementsScreen },
  Movement: {
    path: 'movements/:movementId',
    access: MEMBERS_AND_ADMINS,
    screen: () => MovementScreen,
  },
  MovementEditor: {
    path: 'movement-editor/:movementId?',
    access: ADMINS,
    screen: () => MovementEditorScreen,
  },
  ManageMovements: { path: 'content/movements', access: ADMINS, screen: () => MovementsScreen },
  Workout: { path: 'workout', access: MEMBERS, screen: () => WorkoutScreen },
  Progress: { path: 'progress', access: MEMBERS, screen: () => ProgressScreen },
};
