import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import Papa from 'papaparse';
import { DAY } from '../../../rules/days.js';
import { joinWith } from '../../demo/client.js';
import { suiteHub } from '../../testing/suite.js';
import { makeWorkbook } from '../../testing/workbook.js';
import { dayReader } from './reading/days.js';

const hub = await suiteHub();

async function importer() {
    const company = await hub.company();
    const run = async (file, options) => {
        const bytes = Array.isArray(file) ? file.join('\r\n') : file;
        const { id: fileId } = await company.admin.upload('import', 'roster', bytes);
        return company.admin.post('/people/import', { fileId, ...options });
    };
    return { ...company, run, preview: (file, options) => run(file, { ...options, dryRun: true }) };
}
const lines = (people) =>
    people.map(({ employeeNumber, fullName, email, departmentName, role }) =>
        [employeeNumber, fullName, email, departmentName, role].join('|'),
    );
const exportedBy = async (person) => (await fetch((await person.get('/invite-codes')).url)).text();
const problemsOf = ({ problems }) =>
    problems.map(({ row, fullName, message }) => `${row} ${fullName}: ${message}`);
const namesOf = (people) => people.map(({ fullName }) => fullName);
const fieldsOf = ({ table }) => table.map(({ field }) => field);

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

test('each row that is left out has its name and what to do, and the other rows are saved', async () => {
    const { admin, run, invite } = await importer();
    await invite({ employeeNumber: '50', fullName: 'Eva Lind', email: 'eva@a.example' });
    const leaver = await invite({ employeeNumber: '51', fullName: 'Gus', email: 'gus@a.example' });
    await admin.post(`/people/${leaver.id}/deactivate`);
    const result = await run([
        'number,name,email,status,exit date',
        '1,Al,al@a.example,Active',
        '01,Bo,bo@a.example',
        '3,Cy,AL@a.example',
        '4,,di@a.example',
        '5,Ed,ed.example',
        '6,Flo,n/a,,9999-12-31',
        '8,Eva Lind,eva@a.example',
        '51,Gus,gus@a.example',
        '1.2E+11,Hal,hal@a.example',
        '9,Ivy,ivy@a.example,Terminated',
        '10,Oh, Jo,jo@a.example,Active,soon',
        '11,Kim,,,01/02/2099',
        'Total,12',
    ]);
    assert.deepEqual(lines(result.created), ['1|Al|al@a.example||employee', '6|Flo|||employee']);
    assert.deepEqual(problemsOf(result), [
        '3 Bo: The employee number 01 is also in row 2. Remove or correct one of them.',
        '4 Cy: al@a.example is also in row 2. Remove or correct one of them.',
        '5 : The full name is required. Correct the row and import the file again.',
        '6 Ed: Enter an e-mail address such as name@company.com. Correct the row and import the file again.',
        '8 Eva Lind: eva@a.example belongs to Eva Lind, number 50. Correct the number or the address.',
        '9 Gus: Gus is deactivated. Reactivate them under People.',
        '10 Hal: The spreadsheet shortened the number to 1.2E+11. Format it as text.',
        '11 Ivy: status is "Terminated". If they still work here, correct the file.',
        '12 Oh: This row has more cells than the header. Put a value that has the separator in quotes.',
        '13 Kim: The leaving date "01/02/2099" is not clear. Write it as YYYY-MM-DD.',
        '14 12: "12" is not a name. Remove the row, or choose another column for names.',
    ]);
});

test('those marked as gone are left out, whatever the column and its words', async () => {
    const { preview } = await importer();
    const cases = [
        [
            'Status',
            ['T', 'Terminated - Voluntary', 'Not active', 'Dismissed', 'Former employee', 'Sorti'],
            'A',
        ],
        ['WorkerStatus', ['Inactive'], 'Active - On Leave'],
        ['Position Status', ['Inactive'], 'Leave'],
        ['Active Status', ['No'], 'Yes'],
        ['Terminated', ['1'], '0'],
        ['Employment Status,Status', ['Part-Time,Inactive'], 'Part-Time,Active'],
        ['Termination Date', ['3/4/2020', '12/31/19', '5-Jan-2021', '2020-01-31 00:00:00'], ''],
        ['Austritt', ['31.03.2020'], '00.00.0000'],
    ];
    for (const [titles, gone, current] of cases) {
        const rows = [...gone.map((cells, at) => `${at},Gone,${cells}`), `99,Here,${current}`];
        const { created, problems, questions } = await preview([`ID,Name,${titles}`, ...rows]);
        assert.deepEqual(
            [namesOf(created), problems.map(({ kind }) => kind), questions],
            [['Here'], gone.map(() => 'gone'), []],
            titles,
        );
    }
});

test('a status not known to mean active is asked about, once', async () => {
    const { run, preview } = await importer();
    const file = ['ID,Name,Status', '1,Al,Garden leave', '2,Bo,P', '3,Cy,P', '4,Di,Not terminated'];
    const asked = await preview(file);
    assert.deepEqual(
        [asked.created, asked.questions.map(({ value, count, isActive }) => [value, count, isActive])],
        [
            [],
            [
                ['P', 2, null],
                ['Garden leave', 1, null],
                ['Not terminated', 1, null],
            ],
        ],
    );
    const statuses = asked.questions.map(({ title, value }) => ({ title, value, isActive: value === 'P' }));
    assert.deepEqual(namesOf((await run(file, { statuses })).created), ['Bo', 'Cy']);
    const next = await preview(['Status,Name,ID', 'p,Ed,5', 'Garden leave,Flo,6']);
    assert.deepEqual([namesOf(next.created), next.problems[0].kind], [['Ed'], 'gone']);
});

test('leavers and the absent are named, and only those who are ticked are deactivated', async () => {
    const { admin, run, hire } = await importer();
    const people = [];
    for (const [at, fullName] of ['Al Ek', 'Bo Li', 'Cy Oh', 'Di Wu', 'Ed Ng'].entries())
        people.push(await hire({ employeeNumber: String(at), fullName }));
    const [al, bo, cy] = people;
    const file = [
        'ID,Name,Status',
        '0,Al Ek,Terminated',
        '2,Cy Oh,Terminated',
        '2,Cy Oh,Active',
        '3,Di Wu,Unheard of',
        '4,An Earlier Holder,Terminated',
    ];
    const { leavers, absent, problems } = await run(file);
    assert.deepEqual([namesOf(leavers), namesOf(absent)], [['Al Ek'], ['Bo Li', 'Ed Ng']]);
    assert.equal(
        problems[0].message,
        'Status is "Terminated". Al Ek still has access, until you deactivate them.',
    );
    assert.equal((await al.get('/me')).status, 'active');

    for (const { id } of [cy, admin])
        await assert.rejects(run(file, { deactivateIds: [al.id, id] }), { status: 400 });
    const ticked = { deactivateIds: [al.id, bo.id] };
    assert.deepEqual([(await run(file, ticked)).deactivated, (await run(file, ticked)).deactivated], [2, 0]);
    await assert.rejects(al.get('/me'), { status: 403 });
    assert.deepEqual(namesOf((await admin.get('/people?status=deactivated')).items), ['Al Ek', 'Bo Li']);
});

test('a known number with another name and address is a change to confirm', async () => {
    const { run, invite } = await importer();
    const eva = await invite({ employeeNumber: '125', fullName: 'Eva Lind', email: 'eva@a.example' });
    for (const row of ['125,Eva Paz,paz@a.example', '125,Rui Lind,', '125,Eva,other@a.example']) {
        const { updated, toConfirm, absent } = await run(['ID,Name,Email', row]);
        assert.deepEqual([updated, absent, toConfirm[0].was.fullName], [[], [], 'Eva Lind']);
    }
    const file = ['ID,Name,Email', '125,Eva Paz,paz@a.example'];
    assert.deepEqual(lines((await run(file, { confirmIds: [eva.id] })).updated), [
        '125|Eva Paz|paz@a.example||employee',
    ]);
    assert.deepEqual((await run(file)).toConfirm, []);
});

test('the titles of HR systems are guessed, and a row counter is not the number', async () => {
    const { preview } = await importer();
    const guesses = {
        employeeNumber: ['Badge ID', 'Associate ID', 'Person Number', 'Empl No', 'EEID'],
        fullName: ['Worker', 'Payroll Name', 'Mitarbeitername'],
        firstName: ['Legal First Name', 'employee_first_name'],
        email: ['user_email', 'Email - Work'],
        department: ['Home Department'],
        null: ['Manager Email', 'Marital Status', 'Supervisor ID', 'Hire Date'],
    };
    for (const [field, titles] of Object.entries(guesses))
        for (const title of titles)
            assert.equal(String(fieldsOf(await preview([`${title},Site,Phone`, 'x,y,z']))[0]), field, title);
    for (const file of [
        ['No,Badge ID,Name', '1,B-700,Ada Quill'],
        ['Worker,Payroll Name', 'B-700,"Quill, Ada"'],
        ['Employee ID,Worker', 'B-700,Ada Quill (700)'],
    ])
        assert.deepEqual(lines((await preview(file)).created), ['B-700|Ada Quill|||employee']);
});

test('unknown titles lead to choosing the columns, and the choice is remembered', async () => {
    const { run, preview } = await importer();
    const titles = ['Export of May', '', 'Kort;Navn;Team;Skostørrelse'];
    const file = [...titles, '7;Al Ek;Red;44', '8;Bo Li;Red;38'];
    const { table, missing, absent } = await preview(file);
    assert.deepEqual([missing, absent], [['employeeNumber', 'fullName'], []]);
    assert.deepEqual(table[1], { title: 'Navn', field: null, samples: ['Al Ek', 'Bo Li'] });
    await assert.rejects(run(file), { status: 400, message: /which columns/ });
    await assert.rejects(run(file, { columns: { fullName: 'Name' } }), {
        message: /no column titled "Name"/,
    });

    await run(file, { columns: { employeeNumber: 'Kort', fullName: 'Navn', department: null } });
    assert.deepEqual(lines((await run([...titles, '9;Cy Oh;Red;41'])).created), ['9|Cy Oh|||employee']);
    const bare = await preview(['10,Di Wu', '11,Ed Ng'], {
        columns: { employeeNumber: '(A)', fullName: '(B)' },
    });
    assert.deepEqual(namesOf(bare.created), ['Di Wu', 'Ed Ng']);
});

test('site, shift, language, phone and leaving date are read, and a new shift ends only the old one', async () => {
    const { admin, run, group } = await importer();
    const titles = 'ID,Name,Email,Location,Shift,Language,Mobile,Leaving date';
    const first = await run([
        titles,
        '1,Al Ek,plant@a.example,Leeds,A,English (UK),+44 113 496 0000,31/03/2099',
        '2,Bo Li,plant@a.example,leeds,B,Klingon,-,01/02/2099',
        '3,Cy Oh,Plant@a.example,York,B,,,',
    ]);
    assert.deepEqual(
        [first.newSites, first.newGroups, first.sharedAddresses],
        [['Leeds', 'York'], ['Shift A', 'Shift B'], ['plant@a.example']],
    );
    const [al, bo] = await Promise.all(first.created.map(({ id }) => admin.get(`/people/${id}`)));
    assert.deepEqual(
        [al, bo].map(({ email, siteName, language, phone, leavingDay }) => [
            email,
            siteName,
            language,
            phone,
            leavingDay,
        ]),
        [
            [null, 'Leeds', 'en', '+44 113 496 0000', '2099-03-31'],
            [null, 'Leeds', null, null, '2099-02-01'],
        ],
    );
    const aiders = await group('First aiders');
    await admin.patch('/people', { ids: [al.id], addGroupIds: [aiders.id] });
    const second = await run([titles, '1,Al Ek,,,B', '2,Bo Li,,,B', '3,Cy Oh,,,A']);
    assert.equal(second.unchanged, 1);
    assert.deepEqual(
        (await admin.get(`/people/${al.id}`)).groupIds.sort(),
        [aiders.id, ...bo.groupIds].sort(),
    );
});

test('a date is read as it was written, or is seen to have two readings', () => {
    const patterns = [
        'yyyy-MM-dd',
        'd.M.yyyy',
        'dd/MM/yyyy',
        'M/d/yy',
        'd-MMM-yy',
        'MMMM d, yyyy',
        'yyyyMMdd',
    ];
    const days = fc.array(
        fc.nat(9000).map((count) => addDays(new Date(2010, 0), count)),
        { minLength: 1 },
    );
    const check = (dates, pattern) => {
        const read = dayReader(dates.map((date) => format(date, pattern)));
        const isPlain = !pattern.includes('/') || dates.some((date) => date.getDate() > 12);
        for (const date of dates) {
            const readings = read(format(date, pattern));
            assert.ok(readings.includes(format(date, 'yyyy-MM-dd')) && (readings.length === 1 || !isPlain));
        }
    };
    fc.assert(fc.property(days, fc.constantFrom(...patterns), check), { seed: 3, numRuns: 200 });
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

test('job titles never change rights, and roles do only when that is asked for', async () => {
    const { run, hire, admin } = await importer();
    const hr = await hire({ employeeNumber: '2', fullName: 'Bo Li', role: 'hr' });
    const jobs = await run([
        'ID,Name,Role',
        '1,Al Ek,Admin',
        '2,Bo Li,Staff',
        '3,Cy Oh,Staff',
        '4,Di Wu,Manager',
    ]);
    assert.deepEqual(
        [jobs.created.map(({ role }) => role), jobs.updated, jobs.rights, jobs.problems],
        [Array(3).fill('employee'), [], [], []],
    );
    const file = ['ID,Name,Role', '1,Al Ek,Admin', '2,Bo Li,Employee', 'ADMIN,Ada Admin,employee'];
    const { updated, rights } = await run(file, { changeRoles: false });
    assert.deepEqual(
        [updated, rights.map(({ from, role }) => `${from}>${role}`)],
        [[], ['employee>admin', 'hr>employee']],
    );
    await run(file, { changeRoles: true });
    assert.deepEqual([(await hr.get('/me')).role, (await admin.get('/me')).role], ['employee', 'admin']);
});

test('an API token imports everyone, but gets at no one who has rights', async () => {
    const { admin, hire } = await importer();
    await hire({ employeeNumber: '1', fullName: 'Al Ek', role: 'hr' });
    await hire({ employeeNumber: '2', role: 'hr' });
    const script = hub.withToken(
        (await admin.post('/api-tokens', { name: 'Sync', permissions: ['people'] })).token,
    );
    const file = await script.upload(
        'import',
        'a.csv',
        'ID,Name,Email,Role\n1,Al Ek,new@a.example,\n3,Cy Oh,,admin',
    );
    const { created, problems, absent } = await script.post('/people/import', { fileId: file.id });
    assert.deepEqual([lines(created), absent], [['3|Cy Oh|||employee'], []]);
    assert.match(problems[0].message, /^Al Ek has rights/);
    await assert.rejects(script.get('/invite-codes'), { status: 403 });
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
    const { admin, invite, hire, site } = await hub.company();
    const lapsed = await invite({ fullName: '=1+1', siteId: (await site('York')).id });
    await hub.travel(15 * DAY);
    const [fresh, hr] = [await invite(), await hire({ role: 'hr' })];
    const { data } = Papa.parse(await exportedBy(admin), { header: true, skipEmptyLines: true });
    assert.deepEqual(
        data.map(({ Name, Site, Department }) => [Name, Site, Department]),
        [
            ["'=1+1", 'York', ''],
            [fresh.fullName, '', ''],
        ],
    );
    assert.equal(data[1].Link, `${hub.url}/app/invite?code=${fresh.inviteCode}`);
    assert.equal((await joinWith(hub.app, data[0].Code)).id, lapsed.id);
    await assert.rejects(exportedBy(hr), { status: 403 });
});
