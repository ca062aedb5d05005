// The threads answer in these phrases.
import './wording.js';

const readerUrl = new URL('./reader.js', import.meta.url).href;

/** What `checkUploads` needs to read files as payslips. `period` is the month that HR chose, if any. */
export const payslipReading = ({ period, currency }) => ({ readerUrl, period, currency });
