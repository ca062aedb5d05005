import { MOST_ATTACHMENTS } from '../../../../rules/requests';

/** What can be attached to a request, or to a message in it. */
export const ATTACHMENTS = {
    kinds: ['pdf', 'image', 'table', 'word'],
    most: MOST_ATTACHMENTS,
    purpose: 'attachment',
};
