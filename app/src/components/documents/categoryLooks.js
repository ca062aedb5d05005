export const CATEGORY_LOOKS = {
    contract: { label: 'Contract', icon: 'file-signature', tone: 'primary' },
    policy: { label: 'Policy', icon: 'book', tone: 'cyan' },
    certificate: { label: 'Certificate', icon: 'award', tone: 'success' },
    other: { label: 'Other', icon: 'file-alt', tone: 'violet' },
};
