export type MediaError = never;
