import { createNavigationContainerRef } from '@react-navigation/native';
import { routeTable } from './routeTable';

export const navigationRef = createNavigationContainerRef();

/** Opens the screen that shows a post, document or other subject. */
export function openSubject({ subjectType, subjectId }) {
    const screen = routeTable.find(({ subject }) => subject === subjectType);
    if (screen) navigationRef.navigate(screen.name, { id: subjectId });
}
