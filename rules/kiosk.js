import * as z from 'zod';
import { MINUTE } from './days.js';
import { idField, lineField } from './fields.js';
import { faults } from './wording.js';

const say = faults('kioskField', {
    notAPin: 'The PIN is {min} to {max} digits.',
});

export const KIOSK_IDLE_MS = MINUTE;
export const PIN_MIN = 4;
export const PIN_MAX = 8;

const PIN_FAULT = say.notAPin({ min: PIN_MIN, max: PIN_MAX });
const pinField = z.string({ error: PIN_FAULT }).regex(new RegExp(`^\\d{${PIN_MIN},${PIN_MAX}}$`), PIN_FAULT);

export const pairingSchema = z.object({
    id: idField.optional(),
    label: lineField('The label', 80),
    pin: pinField,
});

export const kioskExitSchema = z.object({ pin: pinField });
