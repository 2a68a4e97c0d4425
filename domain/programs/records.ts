export type ProgramsCollections = Record<never, never>;
