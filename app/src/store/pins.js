import { storage } from '../platform/storage';

/* The documents that a person chose to keep offline, each as it was listed. keptFiles.js holds their files. */

const listeners = new Set();
let shown = [];

const keyOf = ({ key }) => `${key}:pins`;

export const readPins = async (owner) => (await storage.read(keyOf(owner))) ?? [];

export const writePins = (owner, pins) => storage.write(keyOf(owner), pins);

/** What `pinsShown` then gives: each pin with whether its file `isHeld`. */
export function showPins(pins, heldIds = new Set()) {
    shown = pins.map((pin) => ({ ...pin, isHeld: heldIds.has(pin.fileId) }));
    listeners.forEach((listener) => listener());
}

export const pinsShown = () => shown;

export function watchPins(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}
