import type { en } from './en';

type WidenStrings<Tree> = {
  readonly [Key in keyof Tree]: Tree[Key] extends string ? string : WidenStrings<Tree[Key]>;
};

/**
 * The keys of the English strings, with any text. A missing or an extra key fails `tsc`.
 *
 * A `{{time}}` can be relative ("4 min ago") or a date ("Jan 6"), so a sentence must fit both.
 */
export type Translation = WidenStrings<typeof en>;
