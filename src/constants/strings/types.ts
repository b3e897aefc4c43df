/** The keys of an English table, less its singular forms, which Chinese does not have. */
export type ChineseStrings<Table> = {
  [
    Key in keyof Table as Key extends `${string}_one` ? never : Key
  ]: Table[Key] extends string ? string : ChineseStrings<Table[Key]>;
};
