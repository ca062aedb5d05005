/** Keeps a spare history entry on top, so that Back never leaves the page. */
export function holdBack(onBack) {
    const addSpare = () => history.pushState(null, '', '/app/');
    function onPop() {
        addSpare();
        onBack();
    }
    addSpare();
    window.addEventListener('popstate', onPop);
    return () => window.removeEventListener('popstate', onPop);
}
