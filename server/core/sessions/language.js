/** Until a person chooses a language, their device's holds. It is noted for the e-mails and pushes that come later. */
export async function followDevice(ctx, request, viewer) {
    const accepted = ctx.languages.accepted(request);
    if (!accepted || ctx.languages.named(viewer.chosenLanguage)) return;
    viewer.language = accepted;
    if (['kiosk', 'token'].includes(viewer.role) || accepted.code === viewer.deviceLanguage) return;
    await ctx
        .transaction(({ db }) =>
            db
                .updateTable('employees')
                .set({ deviceLanguage: accepted.code })
                .where('id', '=', viewer.id)
                .execute(),
        )
        // A full disk must not stop people reading.
        .catch((error) => request.log.warn({ err: error }, 'a device’s language was not noted'));
}
