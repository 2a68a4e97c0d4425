export type ProgramsError = never;
