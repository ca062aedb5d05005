const titles = (...languages) => languages.join(', ').split(', ');

/** Each of the first words before each of the second: "employee no", "employee id", "staff no", "staff id". */
const pairs = (firsts, seconds) =>
    titles(firsts)
        .flatMap((first) => titles(seconds).map((second) => `${first} ${second}`))
        .join(', ');

const PERSON = 'employee, empl, emp, ee, staff, personnel, person, associate, worker, colleague, team member';
const OF_A_PERSON = `legal, ${PERSON}, user, preferred`;
const NUMBER = 'number, no, nr, num, nbr, id, code, ref';
const EMAIL = 'email, email address, mail';
const PHONE = 'phone, phone number, phone no';
const ENDING = 'termination, term, leaving, exit, separation, departure, employment end';

/** The titles that a staff list's columns may have, the surest first. Case, accents, spaces and punctuation do not count. */
export const ROSTER_COLUMNS = {
    employeeNumber: titles(
        pairs(`${PERSON}, payroll, badge, clock, file`, NUMBER),
        'personalnummer, personalnr, pers nr, pernr, mitarbeiternummer, mitarbeiter nr, mitarbeiter id',
        'personeelsnummer, matricule, matricola, matrícula, legajo, numer pracownika, nr pracownika, nr ewidencyjny',
        pairs('número de, no de, no, número, id, código de, código', 'empleado, funcionário, colaborador'),
        'número mecanográfico, الرقم الوظيفي, رقم الموظف, badge',
        'id, number, nummer, número, código, no, nr',
    ),
    fullName: titles(
        'full name',
        pairs(`${PERSON}, legal, payroll, display`, 'full name, name'),
        'name and surname, nome completo, nombre completo, nombre y apellidos, nom complet, nom et prénom',
        'nome e cognome, vollständiger name, mitarbeitername, volledige naam, imię i nazwisko, اسم الموظف, الاسم',
        'name, nome, nombre, nom, naam, nominativo, preferred name',
        'employee, worker, associate, mitarbeiter, empleado, funcionário, colaborador, salarié, pracownik',
    ),
    firstName: titles(
        'first name, given name, forename',
        pairs(OF_A_PERSON, 'first name, given name, forename'),
        'first names, given names, forenames, first, f name, vorname, voornaam, prénom, primeiro nome',
        'nome próprio, nombres, imię',
    ),
    lastName: titles(
        'last name, surname, family name',
        pairs(OF_A_PERSON, 'last name, surname, family name'),
        'last, l name, nachname, familienname, achternaam, nom de famille, nazwisko',
        'apelido, apelidos, sobrenome, último nome, apellidos, apellido, cognome',
    ),
    email: titles(
        pairs('work, primary work, company, business, corporate, office, official, work contact work', EMAIL),
        pairs('email, email address', 'work, business, primary work'),
        EMAIL,
        pairs(`${PERSON}, user, primary, ad`, EMAIL),
        'email id, e-mail-adresse, e-mailadres, adresse e-mail, adresse mail, courriel, indirizzo email, adres e-mail',
        'correo electrónico, correo, endereço de e-mail, correio eletrónico, correio electrónico, البريد الإلكتروني',
    ),
    phone: titles(
        pairs('mobile, cell, work, primary, employee, contact', PHONE),
        'mobile, mobile number, mobile no, cell, contact number, contact no, phone mobile, phone work',
        PHONE,
        'telephone, tel, handy, mobil, telefon, telefonnummer, telefoon, portable, teléfono, móvil, celular',
        'telemóvel, telefone, cellulare, الهاتف',
    ),
    site: titles(
        'site, site name, work site, work location, location, location name, location description, home location',
        'office location, plant, branch, branch name, store, facility, office, standort, werk, filiale, betriebsstätte',
        'vestiging, locatie, établissement, lieu de travail, centro de trabajo, sede, sucursal, planta',
        'local de trabalho, filial, unidade, lokalizacja, oddział, الموقع',
    ),
    department: titles(
        pairs('department, dept, home department', 'name, description'),
        'department, dept, home department, employee department, emp dept, abteilung, afdeling, departamento',
        'département, reparto, dipartimento, dział, القسم, team, division, service, setor, área',
    ),
    groups: titles(
        'groups, group, shift, shift name, work shift, shift pattern, crew, gruppe, gruppen, schicht, ploeg',
        'groupe, équipe, grupo, grupos, turno, gruppo, zmiana, grupa, الوردية',
    ),
    language: titles(
        'language, preferred language, primary language, language code, locale, sprache, taal, langue, idioma',
        'língua, lingua, język, اللغة',
    ),
    leavingDay: titles(
        pairs(ENDING, 'date, day'),
        pairs('date of, date', 'termination, leaving, exit, separation'),
        'last day, last working day, last day worked, last day of work, date left, date terminated, relieving date',
        'austritt, austrittsdatum, datum uit dienst, date de sortie, date sortie, fecha de baja, fecha baja',
        'data de saída, data de demissão, data de desligamento, data cessazione, data zwolnienia, end date',
    ),
    status: titles(
        pairs(
            `${PERSON}, employment, position, active, payroll, hr, job, work, assignment, account`,
            'status',
        ),
        'status, active, is active, inactive, terminated, is terminated, aktiv, actif, activo, ativo',
        'beschäftigungsstatus, mitarbeiterstatus, statut, estado, estatus, stato, situação, situación, الحالة',
    ),
    role: titles('access role, access, role, rolle, rol, ruolo, perfil'),
};
