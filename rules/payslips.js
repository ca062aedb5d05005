export const PAYSLIP_LABEL_MAX = 40;
export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2099;
