/** The shape of an English dictionary, with any text allowed: Turkish must match it key for key. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
