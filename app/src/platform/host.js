/** A phone asks for its company's server. */
export const fixedServer = null;

/** Whether to offer to carry an invite over to the installed app. */
export const canOpenPhoneApp = false;
