export interface Content {
  contentType: string;
  bytes: Buffer;
}

/** A file as it will be stored, once it has been checked and cleaned. */
export interface Prepared {
  full: Content;
  card?: Content;
  blurhash?: string;
}
