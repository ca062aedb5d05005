/** Has scroll bars, date inputs and the browser's own bar follow the theme. */
export function matchSystemLook(choice, theme) {
    Object.assign(document.documentElement.style, { colorScheme: theme.name, background: theme.colors.page });
    for (const meta of document.querySelectorAll('meta[name="theme-color"]'))
        meta.content = theme.colors.card;
}
