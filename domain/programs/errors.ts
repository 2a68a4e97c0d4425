export type ProgramsError =
  'programDayEmpty' | 'programMovementUnknown' | 'programListFull' | 'movementLibraryFull';
