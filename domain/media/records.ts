export type MediaCollections = Record<never, never>;
