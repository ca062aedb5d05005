import { mkdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { root } from '../lib/run.js';

// Draws every icon of the phone app and of a home screen from app/web/public/icon.svg, whose first shape is its ground.
const tile = readFileSync(join(root, 'app/web/public/icon.svg'), 'utf8');
const glyph = tile.replace(/<rect [^>]*>/, '');
const square = tile.replace(/ rx="\d+"/, '');
const withMargin = (svg, margin) =>
    svg.replace('0 0 96 96', `${-margin} ${-margin} ${96 + 2 * margin} ${96 + 2 * margin}`);

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/HRHub/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icons = [
    ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
        [`${ANDROID}/mipmap-${density}/ic_launcher.png`, tile, 48 * scale],
        // A launcher shows only the middle two thirds of an adaptive icon.
        [`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, withMargin(glyph, 30), 108 * scale],
        [`${ANDROID}/drawable-${density}/ic_notification.png`, withMargin(glyph, -14), 24 * scale],
        [`${ANDROID}/drawable-${density}/launch_logo.png`, tile, 96 * scale],
    ]),
    ...[192, 512].map((size) => [`web/public/icon-${size}.png`, tile, size]),
    ['web/public/icon-maskable.png', square, 512],
    ['web/public/icon-touch.png', square, 180],
    [`${IOS}/AppIcon.appiconset/icon.png`, square, 1024],
    ...[2, 3].map((scale) => [`${IOS}/LaunchLogo.imageset/logo@${scale}x.png`, tile, 96 * scale]),
];

for (const [name, svg, size] of icons) {
    const path = join(root, 'app', name);
    mkdirSync(dirname(path), { recursive: true });
    const image = sharp(Buffer.from(svg), { density: 800 }).resize(size);
    // The App Store refuses an icon with an alpha channel.
    await (svg === square ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(path);
}
