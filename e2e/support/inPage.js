/* These run in the page, so none can use anything outside itself. */

/** Resolves once pictures have loaded, and no text has moved or faded for a few frames. */
export async function stillness() {
    const looks = () =>
        JSON.stringify([
            [...document.images].map(({ complete }) => complete),
            [...document.querySelectorAll('[dir="auto"]')].map((text) => text.getBoundingClientRect()),
            [...document.querySelectorAll('[style*="opacity"]:has([dir="auto"])')].map(
                ({ style }) => style.opacity,
            ),
        ]);
    for (let frames = 0, still = 0, last; still < 3 && frames < 120; frames++) {
        await new Promise(requestAnimationFrame);
        const now = looks();
        still = now === last ? still + 1 : 0;
        last = now;
    }
}

export function setDeviceLanguage(code) {
    Object.defineProperty(navigator, 'languages', { value: [code], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
}

/** Enlarges text as a phone's font setting does. Icons are hidden from this, and keep their size. */
export function enlargeText(factor) {
    const texts = [...document.querySelectorAll('[dir="auto"]')].filter(
        (text) => !text.closest('[aria-hidden="true"], [role="tab"]'),
    );
    const sizes = texts.map((text) =>
        ['fontSize', 'lineHeight'].map((name) => parseFloat(getComputedStyle(text)[name])),
    );
    texts.forEach(
        ({ style }, index) =>
            ([style.fontSize, style.lineHeight] = sizes[index].map((size) => `${size * factor}px`)),
    );
}

/**
 * What sticks out of the window where nothing scrolls to it, text that lies over other text, and any of the app's
 * own `messages` that is cut short. What people wrote may end in an ellipsis.
 */
export function layoutFaults(messages) {
    const above = (element, isIt) =>
        element && (isIt(getComputedStyle(element)) ? element : above(element.parentElement, isIt));
    const scrollsSideways = ({ overflowX }) => /auto|scroll/.test(overflowX);
    const isLayer = ({ overflowX, overflowY, position }) =>
        /auto|scroll|absolute|fixed|sticky/.test(overflowX + overflowY + position);
    const shown = [...document.querySelectorAll('[dir="auto"], input, textarea, button')]
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => ({
            element,
            name: element.ariaLabel ?? element.textContent,
            box: element.getBoundingClientRect(),
        }))
        .filter(({ box }) => box.width > 1);
    const texts = shown
        .filter(({ element }) => element.dir === 'auto' && element.textContent)
        .map((text) => ({ ...text, layer: above(text.element, isLayer) }));

    const sticksOut = ({ element, box }) =>
        (box.left < -1 || box.right > window.innerWidth + 1) &&
        !above(element.parentElement, scrollsSideways);
    const isCut = ({ element }) =>
        messages.includes(element.textContent) &&
        getComputedStyle(element).overflowX !== 'visible' &&
        (element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 8);
    const overlap = (one, other) =>
        one.layer === other.layer &&
        !one.element.contains(other.element) &&
        Math.min(one.box.right, other.box.right) - Math.max(one.box.left, other.box.left) > 2 &&
        Math.min(one.box.bottom, other.box.bottom) - Math.max(one.box.top, other.box.top) > 4;
    return [
        ...shown.filter(sticksOut).map(({ name }) => `sticks out: ${name}`),
        ...texts.filter(isCut).map(({ name }) => `cut: ${name}`),
        ...texts.flatMap((one, at) =>
            texts
                .slice(at + 1)
                .filter((other) => overlap(one, other))
                .map((other) => `overlap: ${one.name} / ${other.name}`),
        ),
    ];
}
