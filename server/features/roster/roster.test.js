import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { DAY } from '../../../rules/days.js';
import { joinWith } from '../../demo/client.js';
import { suiteHub } from '../../testing/suite.js';
import { makeWorkbook } from '../../testing/workbook.js';

const hub = await suiteHub();

async function importer() {
    const company = await hub.company();
    const run = async (file, options) => {
        const bytes = Array.isArray(file) ? file.join('\r\n') : file;
        const { id: fileId } = await company.admin.upload('import', 'roster', bytes);
        return company.admin.post('/people/import', { fileId, ...options });
    };
    return { ...company, run, preview: (file) => run(file, { dryRun: true }) };
}
const lines = (people) =>
    people.map(({ employeeNumber, fullName, email, departmentName, role }) =>
        [employeeNumber, fullName, email, departmentName, role].join('|'),
    );
const exportedBy = async (person) => (await fetch((await person.get('/invite-codes')).url)).text();
const problemsOf = ({ problems }) => problems.map(({ row, message }) => `${row} ${message}`);

test('a preview saves nothing, the import does what it said, and a second run adds no one', async () => {
    const { admin, run, preview, department, hire } = await importer();
    await department('Sales');
    const file = [
        'Staff list',
        'Emp. No.;First name;Surname;E-Mail;Dept;Role;Shoe size',
        '000123;Inês;Sá;Ines@Acme.example;SALES;;38',
        '',
        '000124;Bo;Li;Bo Li <bo@acme.example>;Légal;HR;44',
        '000125;Cy;Oh;cy@acme.example;legal;Employee;41',
    ];
    const planned = await preview(file);
    assert.deepEqual([planned.newDepartments, planned.created.map(({ row }) => row)], [['Légal'], [3, 5, 6]]);
    assert.deepEqual(
        [(await admin.get('/people')).items.length, (await admin.get('/departments')).items.length],
        [1, 1],
    );

    const done = await run(file);
    assert.deepEqual(lines(done.created), lines(planned.created));
    assert.deepEqual(lines((await admin.get('/people?status=invited')).items), [
        '000124|Bo Li|bo@acme.example|Légal|hr',
        '000125|Cy Oh|cy@acme.example|Légal|employee',
        '000123|Inês Sá|ines@acme.example|Sales|employee',
    ]);
    assert.equal((await joinWith(hub.app, done.created[0].inviteCode)).employeeNumber, '000123');
    const { created, updated, problems, unchanged } = await run(file);
    assert.deepEqual([created, updated, problems, unchanged], [[], [], [], 3]);
    await assert.rejects((await hire({ role: 'hr' })).post('/people/import', { fileId: admin.id }), {
        status: 403,
    });
});

test('known people are updated, even where a spreadsheet dropped their zeros; empty cells change nothing', async () => {
    const { admin, run, hire, department } = await importer();
    const departmentId = (await department('Sales')).id;
    await hire({
        employeeNumber: '0007',
        fullName: 'Al Ek',
        email: 'al@acme.example',
        departmentId,
        role: 'hr',
    });
    const { created, updated } = await run([
        'id,name,email,department,role',
        '7,Al Ek-Berg,al.berg@acme.example,,',
        `0001,Ada Admin,${admin.email},Board,`,
    ]);
    assert.deepEqual(
        [created, updated.map(({ changed }) => changed)],
        [
            [],
            [
                ['fullName', 'email'],
                ['employeeNumber', 'departmentName'],
            ],
        ],
    );
    assert.deepEqual(lines((await admin.get('/people')).items), [
        `0001|Ada Admin|${admin.email}|Board|admin`,
        '0007|Al Ek-Berg|al.berg@acme.example|Sales|hr',
    ]);
});

test('each problem names its row and cause, and the other rows are saved', async () => {
    const { admin, run, invite } = await importer();
    await invite({ employeeNumber: '50', fullName: 'Eva Lind', email: 'eva@a.example' });
    const leaver = await invite({ employeeNumber: '51', fullName: 'Gus', email: 'gus@a.example' });
    await admin.post(`/people/${leaver.id}/deactivate`);
    const result = await run([
        'number,name,email,role,status',
        '1,Al,al@a.example,employee,Active',
        '01,Bo,bo@a.example',
        '3,Cy,AL@a.example',
        '4,,di@a.example',
        '5,Ed,none',
        '6,Flo,flo@a.example,boss',
        '50,Rui Paz,rui@a.example',
        '8,Eva Lind,eva@a.example',
        '51,Gus,gus@a.example',
        `ADMIN,Ada Admin,${admin.email},employee`,
        '1.2E+11,Hal,hal@a.example',
        '9,Ivy,ivy@a.example,,Terminated',
        '10,Oh, Jo,jo@a.example,employee,Active',
        '50,Rui Lind,rui@a.example',
        '50,Eva Paz,paz@a.example',
        '50,Eva,other@a.example',
    ]);
    assert.deepEqual(lines(result.created), ['1|Al|al@a.example||employee']);
    assert.deepEqual(problemsOf(result), [
        '3 The employee number 01 is also in row 2.',
        '4 al@a.example is also in row 2.',
        '5 The full name is required.',
        '6 Enter an e-mail address such as name@company.com.',
        '7 The role is one of employee, hr, admin.',
        '8 The employee number 50 belongs to Eva Lind.',
        '9 eva@a.example belongs to Eva Lind, number 50.',
        '10 Gus is deactivated. Reactivate them under People.',
        "11 Ada Admin is an admin. Change an admin's role under People.",
        '12 The spreadsheet shortened the number to 1.2E+11. Format it as text.',
        '13 Left out: the status is "Terminated".',
        '14 This row has more cells than the header. Put a value that has the separator in quotes.',
        ...[15, 16, 17].map((row) => `${row} The employee number 50 belongs to Eva Lind.`),
    ]);
});

test('titles are known in several languages, and a workbook keeps the zeros that it shows', async () => {
    const { preview } = await importer();
    const files = [
        ['Personalnummer;Name;Vorname;E-Mail-Adresse;Abteilung', '007;Sá;Rui;r@a.example;IT'],
        ['Matricule\tNom\tPrénom\tCourriel\tService', '007\tSá\tRui\tr@a.example\tIT'],
        ['Nº de empleado,Nombre,Apellidos,Correo electrónico,Departamento', '007,Rui,Sá,r@a.example,IT'],
        ['ID,Name,First name,Work email,Email,Team', '007,Rui Sá,Rui,mailto:r@a.example,home@a.example,IT'],
        ['employeeNumber,fullName,email,department', '007,Rui Sá,r@a.example,IT'],
        await makeWorkbook([
            ['Matrícula', 'Nome completo', 'E-mail', 'Setor'],
            [[7, '000'], 'Rui Sá', 'r@a.example', 'IT'],
        ]),
    ];
    for (const file of files)
        assert.deepEqual(lines((await preview(file)).created), ['007|Rui Sá|r@a.example|IT|employee']);
});

test('a "Role" column of job titles gives no one rights', async () => {
    const { preview } = await importer();
    const { created, columns } = await preview([
        'id,name,email,role',
        '1,A,a@a.example,Admin',
        '2,B,b@a.example,Driver',
        '3,C,c@a.example,Cook',
    ]);
    assert.deepEqual(
        [created.map(({ role }) => role), columns],
        [Array(3).fill('employee'), ['id', 'name', 'email']],
    );
});

test('a file that lacks a column is refused with its name', async () => {
    const { run } = await importer();
    await assert.rejects(run(['id,name', '1,Al']), { status: 400, message: /no column titled "E-mail"/ });
    await assert.rejects(run(['a letter']), { message: /"Employee number" or "Name"/ });
});

test('two imports at once add each person once, and every one is exported', async () => {
    const { admin, run } = await importer();
    const file = [
        'id,name,email,department',
        ...Array.from({ length: 1100 }, (_, at) => `${at},P,p${at}@a.example,D${at % 3}`),
    ];
    const [one, other] = await Promise.all([run(file), run(file)]);
    assert.equal(one.created.length + other.created.length, 1100);
    assert.equal((await admin.get('/departments')).items.length, 3);
    assert.equal((await run(file)).unchanged, 1100);
    assert.equal((await exportedBy(admin)).trim().split('\n').length, 1101);
});

test('the export has a working code for everyone who has not joined, and names stay text', async () => {
    const { admin, invite, hire } = await hub.company();
    const lapsed = await invite({ fullName: '=1+1' });
    await hub.travel(15 * DAY);
    const [fresh, hr] = [await invite(), await hire({ role: 'hr' })];
    const { data } = Papa.parse(await exportedBy(admin), { header: true, skipEmptyLines: true });
    assert.deepEqual(
        data.map(({ Name }) => Name),
        ["'=1+1", fresh.fullName],
    );
    assert.equal(data[1].Link, `${hub.url}/app/invite?code=${fresh.inviteCode}`);
    assert.equal((await joinWith(hub.app, data[0].Code)).id, lapsed.id);
    await assert.rejects(exportedBy(hr), { status: 403 });
});
