export const CATEGORY_LOOKS = {
    contract: { label: 'Contract', plural: 'Contracts', icon: 'file-signature', tone: 'primary' },
    policy: { label: 'Policy', plural: 'Policies', icon: 'book', tone: 'cyan' },
    certificate: { label: 'Certificate', plural: 'Certificates', icon: 'award', tone: 'success' },
    other: { label: 'Other', plural: 'Other', icon: 'file-alt', tone: 'violet' },
};
