/** A browser has no cropper of its own, so the app shows its own. */
export const cropOnDevice = null;
