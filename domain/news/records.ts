export type NewsCollections = Record<never, never>;
