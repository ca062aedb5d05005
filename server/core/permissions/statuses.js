/** Those who work here, joined or not. Only they are in audiences and counts. */
export const CURRENT_STATUSES = ['invited', 'active'];
/** Someone who has `left` can still fetch their own files. */
export const FORMER_STATUSES = ['left', 'deactivated'];
