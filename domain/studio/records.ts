export const STUDIO_INFO_ID = 'main';

export interface StudioInfo {
  id: string;
  name: string;
  /** In E.164 form, or empty; so is `whatsapp`. */
  phone: string;
  whatsapp: string;
  /** Without the @, or empty. */
  instagramHandle: string;
}

export interface StudioCollections {
  studioInfo: StudioInfo;
}
