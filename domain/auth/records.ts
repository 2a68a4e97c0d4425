export interface SignInCode {
  /** A keyed hash of the address. */
  id: string;
  codeHash: string;
  wrongTries: number;
  expiresAt: Date;
}

/** How many codes went to one address, or were asked for by one caller, in the running window. */
export interface SignInQuota {
  id: string;
  sent: number;
  expiresAt: Date;
}

export interface SignInCollections {
  signInCodes: SignInCode;
  signInQuotas: SignInQuota;
}
