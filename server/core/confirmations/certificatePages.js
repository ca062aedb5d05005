import { FORMER_STATUSES } from '../../../rules/people.js';
import { titleOf } from './versions.js';
import { printed, standingNamed } from './wording.js';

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

const contentBlocks = (facts, { text, files, contentHash }) => [
    factsOf([
        ...facts,
        ...files.flatMap(({ name, sha256 }) => [
            [printed.file(), name ?? print('erasedFile')],
            [printed.fileHash(), sha256],
        ]),
        [printed.contentHash(), contentHash],
    ]),
    ...(text ? [{ text }] : []),
];

const remarkOn = ({ kind }) => (kind === 'carried' ? print('carried') : '');

function remarksOn(line) {
    const [first = '', second] = [
        FORMER_STATUSES.includes(line.status) && standingNamed.left(),
        remarkOn(line),
    ].filter(Boolean);
    return second ? print('remarks', { first, second }) : first;
}

const SHARES = { name: 0.33, number: 0.13, confirmed: 0.23, line: 0.09, remark: 0.22 };

const tableOf = (lines, time) => ({
    columns: Object.entries(SHARES).map(([name, share]) => ({ title: print(name), share })),
    rows: lines.map((line) => [
        line.fullName,
        line.employeeNumber,
        time(line.confirmedAt),
        String(line.number),
        remarksOn(line),
    ]),
});

const orNothing = (blocks) => (blocks.length > 0 ? blocks : [{ text: print('none') }]);

export function subjectBlocks(subject, versions, lines, time) {
    const sections = versions.flatMap((content) => {
        const own = lines.filter(
            (line) => line.version === content.version && line.contentHash === content.contentHash,
        );
        if (own.length === 0) return [];
        return [
            { heading: print('versionHeading', { version: content.version, count: own.length }) },
            ...contentBlocks([[printed.versionTitle(), content.title]], content),
            { table: tableOf(own, time) },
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
                [printed.confirmed(), time(line.confirmedAt)],
                [printed.line(), line.number],
                [printed.remark(), remarkOn(line)],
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
