import { phrases } from '../../../rules/wording.js';

export const say = phrases('company', {
    noLogo: 'This logo is no longer in use.',
    name: 'Renamed the company from {from} to {to}',
    timeZone: "Changed the company's time zone from {from} to {to}",
    currency: "Changed the company's currency from {from} to {to}",
    language: "Changed the company's language from {from} to {to}",
    logoFileId: "Changed the company's logo",
});
