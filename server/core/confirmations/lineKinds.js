/** The kinds of line in the record that are a person's own confirmation. */
export const CONFIRMING_KINDS = ['confirmed', 'carried', 'signed'];
