/** The shape that a translation of the English `Strings` must have: the same keys, and no others. */
export type Translation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Translation<Strings[Key]>;
};
