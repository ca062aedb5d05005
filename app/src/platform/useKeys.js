/** Single keys are shortcuts only in a browser. There, this is true. */
export const useKeys = () => false;
