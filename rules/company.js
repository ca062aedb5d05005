import * as z from 'zod';
import { isTimeZone } from './days.js';
import { idField, lineField } from './fields.js';
import { languageField } from './languages.js';
import { faults } from './wording.js';

const say = faults('companyField', {
    notATimeZone: 'Choose a time zone such as Europe/Lisbon.',
    notACurrency: 'Choose a currency that is in use, such as EUR.',
});

/** The ISO 4217 codes that wages are paid in. `Intl` also lists those that were withdrawn long ago. */
export const CURRENCIES =
    `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN
    BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ
    GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL
    LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN
    PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD
    TWD TZS UAH UGX USD UYU UZS VED VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s+/);

export const companyFields = {
    name: lineField('The company name', 120),
    timeZone: lineField('The time zone', 64).refine(isTimeZone, say.notATimeZone()),
    currency: lineField('The currency', 16)
        .toUpperCase()
        .refine((code) => CURRENCIES.includes(code), say.notACurrency()),
};

export const companyChangeSchema = z
    .object({
        ...companyFields,
        language: languageField,
        logoFileId: idField.nullable(),
        hidesFirstSteps: z.boolean(),
    })
    .partial();
