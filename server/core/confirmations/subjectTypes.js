/**
 * What differs between the things that can be confirmed: the right that manages one, the kind of its notices,
 * and whether a new version is news to readers who need not confirm it.
 */
export const SUBJECT_TYPES = {
    post: { permission: 'announce', noticeKind: 'announcement', versionsAreNews: false },
    document: { permission: 'documents', noticeKind: 'document', versionsAreNews: true },
};

export const MANAGING_PERMISSIONS = Object.values(SUBJECT_TYPES).map(({ permission }) => permission);
