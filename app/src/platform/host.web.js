export const fixedServer = window.location.origin;

export const canOpenPhoneApp = /Android|iPhone|iPad/.test(navigator.userAgent);
