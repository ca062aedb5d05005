const titles = (...languages) => languages.join(', ').split(', ');

/** The titles that a staff list's columns may have, the surest first. Case, accents and punctuation do not count. */
export const ROSTER_COLUMNS = {
    employeeNumber: titles(
        'employee number, employee no, employee nr, employee num, employee id, employee code',
        'emp no, emp number, emp id, emp code, staff number, staff no, staff id, worker id',
        'personnel number, personnel no, payroll number, payroll no, payroll id',
        'personalnummer, personalnr, pers nr, mitarbeiternummer, personeelsnummer',
        'matricule, matricola, matrícula, legajo, número de empleado, no de empleado, no empleado',
        'número de funcionário, no de funcionário, no funcionário, número de colaborador, no colaborador',
        'número mecanográfico, number, nummer, número, código, id, no, nr',
    ),
    fullName: titles(
        'full name, employee name, staff name, display name, name and surname',
        'nome completo, nombre completo, nombre y apellidos, nom complet, nom et prénom, nome e cognome',
        'vollständiger name, volledige naam, name, nome, nombre, nom, naam, nominativo',
        'employee, mitarbeiter, empleado, funcionário, colaborador',
    ),
    firstName: titles(
        'first name, given name, forename, first, vorname, voornaam, prénom, primeiro nome, nome próprio',
    ),
    lastName: titles(
        'last name, surname, family name, last, nachname, familienname, achternaam, nom de famille',
        'apelido, apelidos, sobrenome, último nome, apellidos, apellido, cognome',
    ),
    email: titles(
        'work email, company email, business email, work email address, email, email address, mail',
        'e-mail-adresse, e-mailadres, adresse e-mail, adresse mail, courriel, indirizzo email',
        'correo electrónico, correo, endereço de e-mail, correio eletrónico, correio electrónico',
    ),
    department: titles(
        'department, department name, dept, abteilung, afdeling, departamento, département, reparto',
        'dipartimento, team, division, service, setor, área',
    ),
    role: titles('access role, access, role, rolle, rol, ruolo, perfil'),
    status: titles('employment status, employee status, status, statut, estado, stato, situação'),
};
