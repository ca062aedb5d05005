/** A post's audience is in `audienceId`, and the confirmations have its terms and earlier versions. */
export async function up({ db }) {
    for (const name of ['audienceDeptIds', 'requiresAck', 'ackVersion', 'ackDueDay'])
        await db.schema.alterTable('posts').dropColumn(name).execute();
    await db.schema.dropTable('postVersions').execute();
}
