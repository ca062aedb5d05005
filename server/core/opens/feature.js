// Documents and payslips mount this feature's routes under their own addresses.
export const routes = [];
