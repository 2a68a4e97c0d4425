export type StudioError = never;
