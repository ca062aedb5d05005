import { t } from '../../i18n';
import { useCategoriesQuery } from '../../services/categories.service';

export const standardCategories = () => [
    {
        value: 'contract',
        label: t('Contract'),
        plural: t('Contracts'),
        icon: 'file-signature',
        tone: 'primary',
    },
    { value: 'policy', label: t('Policy'), plural: t('Policies'), icon: 'book', tone: 'cyan' },
    {
        value: 'certificate',
        label: t('Certificate'),
        plural: t('Certificates'),
        icon: 'award',
        tone: 'success',
    },
    { value: 'other', label: t('Other'), plural: t('Other'), icon: 'file-alt', tone: 'violet' },
];

export const ownCategory = ({ id, name, isRetired }) => ({
    value: id,
    label: name,
    plural: name,
    icon: 'folder',
    tone: 'violet',
    isRetired,
});

/** `all` categories as `{ value, label, plural, icon, tone, isRetired? }`, and `of(category)` for one of them. */
export function useCategories() {
    const standard = standardCategories();
    const other = standard.pop();
    const own = useCategoriesQuery().data?.items.map(ownCategory) ?? [];
    const all = [...standard, ...own, other];
    return { all, of: (category) => all.find(({ value }) => value === category) ?? other };
}
