/** Draws a wave in the signature box with the mouse. */
export async function drawName({ page, role }) {
    const { x, y, width, height } = await role('img', 'Draw your name here').boundingBox();
    const pointAt = (step) => [x + (width * (step + 3)) / 36, y + height * (0.5 + Math.sin(step) / 4)];
    await page.mouse.move(...pointAt(0));
    await page.mouse.down();
    for (let step = 1; step <= 30; step++) await page.mouse.move(...pointAt(step));
    await page.mouse.up();
}
