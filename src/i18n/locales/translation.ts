import type { en } from './en';

type WithAnyText<Node> = { [Key in keyof Node]: Node[Key] extends string ? string : WithAnyText<Node[Key]> };

/** The keys of the English `Domain`, with text in another language. */
export type Translation<Domain extends keyof typeof en> = WithAnyText<(typeof en)[Domain]>;
