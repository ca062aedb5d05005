import { sql } from 'kysely';

/** A selection over `employees`, for `groupIdsOf` to read. */
export const joinedGroupIds =
    sql`(select string_agg("groupId", ',') from "groupMembers" where "groupMembers"."employeeId" = employees.id)`.as(
        'joinedGroupIds',
    );

export const groupIdsOf = (row) => row.joinedGroupIds?.split(',').sort() ?? [];
