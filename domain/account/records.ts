export type AccountCollections = Record<never, never>;
