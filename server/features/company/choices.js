import { CURRENCIES } from '../../../rules/company.js';

// `Intl` lists a zone under the name that its city first had.
const RENAMED = {
    'Africa/Asmera': 'Africa/Asmara',
    'America/Godthab': 'America/Nuuk',
    'Asia/Calcutta': 'Asia/Kolkata',
    'Asia/Katmandu': 'Asia/Kathmandu',
    'Asia/Rangoon': 'Asia/Yangon',
    'Asia/Saigon': 'Asia/Ho_Chi_Minh',
    'Atlantic/Faeroe': 'Atlantic/Faroe',
    'Europe/Kiev': 'Europe/Kyiv',
};

/** The lists that settings are chosen from. A phone's JavaScript engine has neither. */
export function settingChoices({ locale }) {
    const zones = Intl.supportedValuesOf('timeZone').map((zone) => RENAMED[zone] ?? zone);
    const names = new Intl.DisplayNames(locale, { type: 'currency' });
    return {
        timeZones: [...new Set([...zones, 'UTC'])].sort(),
        currencies: CURRENCIES.map((code) => ({ code, name: names.of(code) })),
    };
}
