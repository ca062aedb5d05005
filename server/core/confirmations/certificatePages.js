import { plainText } from '../../../rules/markdown.js';
import { standingNamed } from '../../../rules/reach.js';
import { listTranslations } from '../../../rules/translations.js';
import { CONFIRMING_KINDS } from './lineKinds.js';
import { titleOf } from './versions.js';
import { printed } from './wording.js';
import { FORMER_STATUSES } from '../permissions/index.js';

/* What a certificate says, as the blocks of platform/pdf/writer.js, with phrases for its own words. */

const print = (name, params) => printed[name](params);

/** `[label, value]` pairs as a block, less those with no value. */
const factsOf = (pairs) => ({
    facts: pairs
        .filter(([, value]) => value)
        .map(([label, value]) => [label, value.code ? value : String(value)]),
});

export const recordBlocks = ({ company, issuer, head, facts, isWhole, issuedAt }) => [
    { title: print('title') },
    factsOf([
        [printed.company(), company.name],
        ...facts,
        [printed.issued(), print('issuedBy', { time: issuedAt, name: issuer.fullName })],
        [printed.timeZone(), company.timeZone],
        [printed.latestLine(), head.number],
        [printed.latestHash(), head.hash],
    ]),
    { note: print('explanation') },
    ...(isWhole ? [] : [{ note: print('limited') }]),
];

const contentBlocks = (facts, { text, format, translations, files, contentHash }) => [
    factsOf([
        ...facts,
        ...files.flatMap(({ name, sha256 }) => [
            [printed.file(), name ?? print('erasedFile')],
            [printed.fileHash(), sha256],
        ]),
        [printed.contentHash(), contentHash],
    ]),
    ...(text ? [{ text: plainText({ text, format }) }] : []),
    ...listTranslations(translations).flatMap(([code, title, translated]) => [
        factsOf([
            [printed.translation(), code],
            [printed.versionTitle(), title],
        ]),
        { text: plainText({ text: translated, format }) },
    ]),
];

const oneBelowAnother = (remarks) =>
    remarks
        .filter(Boolean)
        .reduce((first, second) => (first ? print('remarks', { first, second }) : second), '');

const isConfirmation = ({ kind }) => CONFIRMING_KINDS.includes(kind);

const SHARES = { name: 0.27, number: 0.12, time: 0.22, line: 0.08, remark: 0.31 };

const timeTitle = (line) => (isConfirmation(line) ? printed.confirmed() : printed.recorded());

const tableOf = (lines, time) => ({
    columns: Object.entries(SHARES).map(([name, share]) => ({
        title: name === 'time' ? timeTitle(lines[0]) : print(name),
        share,
    })),
    rows: lines.map((line) => [
        line.fullName,
        line.employeeNumber,
        time(line.confirmedAt),
        String(line.number),
        oneBelowAnother([FORMER_STATUSES.includes(line.status) && standingNamed.left(), ...line.remarks]),
    ]),
});

const orNothing = (blocks) => (blocks.length > 0 ? blocks : [{ text: print('none') }]);

export function subjectBlocks(subject, versions, lines, time) {
    const sections = versions.flatMap((content) => {
        const own = lines.filter(
            (line) => line.version === content.version && line.contentHash === content.contentHash,
        );
        if (own.length === 0) return [];
        const [confirmations, others] = [
            own.filter(isConfirmation),
            own.filter((line) => !isConfirmation(line)),
        ];
        return [
            { heading: print('versionHeading', { version: content.version, count: confirmations.length }) },
            ...contentBlocks([[printed.versionTitle(), content.title]], content),
            ...(confirmations.length > 0 ? [{ table: tableOf(confirmations, time) }] : []),
            ...(others.length > 0
                ? [{ heading: printed.otherLines() }, { table: tableOf(others, time) }]
                : []),
        ];
    });
    return {
        facts: [
            [printed.subject({ subjectType: subject.subjectType }), subject.title],
            [printed.state(), print('states', { state: subject.state })],
        ],
        body: orNothing(sections),
    };
}

export function personBlocks(person, lines, time) {
    const sections = lines.flatMap((line) => [
        { heading: titleOf(line) },
        ...contentBlocks(
            [
                [printed.subject({ subjectType: line.subjectType }), print('states', { state: line.state })],
                [printed.version(), line.version],
                [timeTitle(line), time(line.confirmedAt)],
                [printed.line(), line.number],
                [printed.remark(), oneBelowAnother(line.remarks)],
            ],
            line,
        ),
    ]);
    return {
        facts: [
            [printed.person(), person.fullName],
            [printed.number(), person.employeeNumber],
        ],
        body: orNothing(sections),
    };
}
