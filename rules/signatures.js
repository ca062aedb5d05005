import * as z from 'zod';
import { lineField, textField } from './fields.js';
import { faults } from './wording.js';

const say = faults('signatureField', {
    unsigned: 'Draw or type your name.',
    overdrawn: 'This drawing is too detailed. Clear it and draw again.',
    noPassword: 'Enter your password.',
});

export const SIGNED_NAME_MAX = 120;
export const DECLINE_REASON_MAX = 500;

/** A drawing is a list of strokes, each a list of whole `[x, y]` points within this box, from its top left. */
export const DRAWING = { width: 600, height: 240, mostPoints: 5000 };

export const pointsIn = (drawing) => drawing.reduce((sum, stroke) => sum + stroke.length, 0);

/** A drawing as an SVG path. With round caps, a stroke of one point is a dot. */
export const pathOf = (drawing) =>
    drawing
        .map((stroke) => `M${stroke[0].join(' ')}${stroke.map((point) => `L${point.join(' ')}`).join('')}`)
        .join('');

const point = z.tuple([z.int().min(0).max(DRAWING.width), z.int().min(0).max(DRAWING.height)]);

const drawingField = z
    .array(z.array(point).min(1))
    .refine((drawing) => pointsIn(drawing) > 1, say.unsigned())
    .refine((drawing) => pointsIn(drawing) <= DRAWING.mostPoints, say.overdrawn());

const markFields = {
    name: lineField('The name', SIGNED_NAME_MAX).nullish(),
    drawing: drawingField.nullish(),
    password: z.string({ error: say.noPassword() }).min(1, say.noPassword()).max(1000),
};

const withMark = (fields) =>
    z.object({ ...fields, ...markFields }).refine((given) => given?.name || given?.drawing, {
        path: ['name'],
        error: say.unsigned(),
        when: () => true,
    });

const version = z.int().min(1);

export const signSchema = withMark({ version });
export const countersignSchema = withMark({});
export const declineSchema = z.object({ version, reason: textField('The reason', DECLINE_REASON_MAX) });
