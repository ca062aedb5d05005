import { useNavigation } from '@react-navigation/native';
import { useSession } from '../hooks/useSession';
import { screensFor } from './routeTable';

/** The rows of a menu group that this person may open, as MenuRow's props and the name of a `figure` to count. */
export function useMenu(name) {
    const navigation = useNavigation();
    return screensFor(useSession())
        .filter(({ menu }) => menu?.group === name)
        .sort((one, other) => one.menu.order - other.menu.order)
        .map(({ name: screen, menu: { group, order, title, hint, ...row } }) => ({
            ...row,
            title: title(),
            hint: hint(),
            onPress: () => navigation.navigate(screen),
        }));
}
