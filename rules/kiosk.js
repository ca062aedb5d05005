import * as z from 'zod';
import { MINUTE } from './days.js';
import { idField, lineField } from './fields.js';

export const KIOSK_IDLE_MS = MINUTE;
export const PIN_MIN = 4;
export const PIN_MAX = 8;

const PIN_FAULT = `The PIN is ${PIN_MIN} to ${PIN_MAX} digits.`;
const pinField = z.string({ error: PIN_FAULT }).regex(new RegExp(`^\\d{${PIN_MIN},${PIN_MAX}}$`), PIN_FAULT);

export const pairingSchema = z.object({
    id: idField.optional(),
    label: lineField('The label', 80),
    pin: pinField,
});

export const kioskExitSchema = z.object({ pin: pinField });
