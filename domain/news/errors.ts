export type NewsError = never;
