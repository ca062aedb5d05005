import { hash } from 'node:crypto';
import { listTranslations } from '../../../rules/translations.js';

// Both forms are in docs/operators/security.md, and stored hashes depend on them: neither can change.
const sha256 = (value) => hash('sha256', JSON.stringify(value));

export const contentHashOf = ({ title, text, files, format, translations }) =>
    sha256({
        title,
        text,
        files: files.map((file) => file.sha256),
        ...(format && { format }),
        ...(translations && { translations: listTranslations(translations) }),
    });

const LINE_FIELDS = [
    'companyId',
    'number',
    'kind',
    'employeeId',
    'subjectType',
    'subjectId',
    'version',
    'contentHash',
    'confirmedAt',
    'details',
];

export const lineHashOf = (previousHash, line) =>
    sha256([previousHash, ...LINE_FIELDS.map((field) => line[field])]);
