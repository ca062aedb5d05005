export const TOO_FEW = 'not enough responses';

/** "3.7", or at an end of the scale its band. */
export const averageLabel = ({ average, band }) =>
    ({ low: `${average} or less`, high: `${average} or more` })[band] ?? average?.toFixed(1);
