import { defineScreens } from '../routeTable';

defineScreens({});
