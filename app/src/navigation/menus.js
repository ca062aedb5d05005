import { useNavigation } from '@react-navigation/native';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { screensFor } from './routeTable';

const groups = () => [
    { name: 'communication', title: t('Communication'), icon: 'bullhorn', tone: 'primary' },
    { name: 'documents', title: t('Documents and pay'), icon: 'folder-open', tone: 'success' },
    { name: 'care', title: t('Requests and climate'), icon: 'hands-helping', tone: 'warning' },
    { name: 'company', title: t('Company'), icon: 'building', tone: 'violet' },
];

const screensIn = (session, group) =>
    screensFor(session)
        .filter(({ menu }) => menu?.group === group)
        .sort((one, other) => one.menu.order - other.menu.order);

/** HR's tools by group: the `screens` that this person may open. */
export const toolGroupsFor = (session) =>
    groups()
        .map(({ name, ...look }) => ({ ...look, screens: screensIn(session, name) }))
        .filter(({ screens }) => screens.length > 0);

/** Screens of a menu as MenuRow's props and the name of a `figure` to count. */
const rowsOf = (screens, navigation) =>
    screens.map(({ name, menu: { group, order, title, hint, ...row } }) => ({
        ...row,
        title: title(),
        hint: hint(),
        onPress: () => navigation.navigate(name),
    }));

export const useMenu = (group) => rowsOf(screensIn(useSession(), group), useNavigation());

export function useToolGroups() {
    const navigation = useNavigation();
    return toolGroupsFor(useSession()).map(({ screens, ...look }) => ({
        ...look,
        rows: rowsOf(screens, navigation),
    }));
}
