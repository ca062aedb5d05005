import { phrases } from '../../../rules/wording.js';

export const say = phrases('audience', {
    unknown:
        '{list, select, deptIds {A chosen department does not exist.} siteIds {A chosen site does not exist.} groupIds {A chosen group does not exist.} other {A chosen person does not exist.}}',
    pastScope: 'This would reach people outside the sites and departments that you are responsible for.',
});
