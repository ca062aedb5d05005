// How payslips label things, in English, Portuguese, Spanish, French, German, Italian and Dutch, as `plainLabel` writes it.

const anyOf = (...lists) => `(?:${lists.join(', ').replaceAll(', ', '|')})`;
const word = (pattern) => new RegExp(`(?:^| )${pattern}(?: |$)`);
const whole = (pattern) => new RegExp(`^${pattern}(?: :)?$`);
const ending = (pattern) => new RegExp(`(?:^| )${pattern}(?: :)?$`);

const EMPLOYEE = anyOf(
    'employee s, employee, emp, staff, personnel, worker, funcionario, colaborador, trabalhador, empleado(?: a)?',
    'trabajador(?: a)?, salarie, employe, mitarbeiter, arbeitnehmer, dipendente, werknemer, medewerker',
);
const NUMBER = anyOf('no, nr, n, num, number, id, code, ref, numero, nummer, codigo');
const NAME = anyOf('name, full name, nome, nombre, nom, naam, nominativo');
const OF = `(?: ${anyOf('of, de, do, da, del, di, du, d')})?`;
const PAYSLIP = anyOf('payslip, pay slip, salary slip, pay statement, pay stub, pay advice');

export const NUMBER_LABEL = ending(
    anyOf(
        `${EMPLOYEE} ${NUMBER}, ${NUMBER}${OF} ${EMPLOYEE}, ${anyOf('payroll, works, clock, badge')} ${anyOf('no, number, id')}`,
        'pers nr, personal nr, personalnr, personalnummer, mitarbeiternummer, personeelsnummer',
        'matricula, matricule, matricola, legajo, mecanografico, no mecan, no matric',
    ),
);

/** A label that says that the name after it is the payee's. */
export const PAYEE_LABEL = ending(
    anyOf(
        `${EMPLOYEE}, ${EMPLOYEE} ${NAME}, ${NAME}${OF} ${EMPLOYEE}, ${PAYSLIP} for, ${PAYSLIP} of, paid to`,
    ),
);

export const BARE_PAYEE_LABEL = whole(anyOf(`${EMPLOYEE}, badge, ${PAYSLIP} for`));
export const BARE_NAME_LABEL = whole(NAME);
export const BARE_NUMBER_LABEL = whole(anyOf('no, nr, number, id'));

/** What follows these may look like an employee's number, and is not one. */
export const CODE_LABEL = word(
    anyOf(
        'cost cent(?:re|er), department, dept, company, account, centro de cust[oe], centro de coste, kostenstelle',
    ),
);

const OTHER_PARTY = anyOf(
    'manager, managed, supervisor, director, ceo, cfo, officer, administrator, lead, head, reports to, reporting to',
    'approved, approver, authori[sz]ed, prepared, issued by, signed, signature, checked, processed, printed by, created by',
    'contact, contacts, questions, queries, ask, regards, sincerely, employer, spouse, beneficiary, dependent, dependant',
    'gestor, gerente, diretor, directora?, chefia, responsavel, responsable, aprovado, aprobado, contacto, contato, jefe',
    'vorgesetzter?, ansprechpartner(?:in)?, sachbearbeiter(?:in)?, geschaftsfuhrer(?:in)?, responsabile, leidinggevende',
);

/** Words that introduce someone who is on the page without being paid by it. */
export const OTHER_PARTY_WORD = word(anyOf(OTHER_PARTY, 'hr'));
export const OTHER_PARTY_LABEL = ending(
    anyOf(
        `${OTHER_PARTY}(?: ${anyOf('por, par, von, to')}| (?:s )?${NAME})?`,
        '(?!paid )\\w+ by, ^hr, hr(?= :)',
        `^(?:\\w+ )?${anyOf('manager, supervisor, approver')} (?:s )?(?:${EMPLOYEE} )?${anyOf(NUMBER, NAME)}`,
    ),
);

const JOB = anyOf(
    'title, position, job, role, designation, occupation, department, dept',
    'cargo, funcao, categoria, puesto, emploi, fonction, qualifica, functie',
);

/** After these, "manager" is the payee's own job or department. */
export const JOB_WORD = word(JOB);
export const JOB_LABEL = ending(JOB);

const TITLES = anyOf(
    'mr, mrs, ms, miss, mx, dr, prof, sr, sra, senh?ora?, exm[oa], dona, herrn?, frau',
    'mme, mlle, monsieur, madame, sig, signora?, dhr, mevr, mw, heer, mevrouw',
);
export const TITLE = whole(TITLES);

/** Words that stand beside a name without being part of it. */
export const BESIDE_NAME = whole(anyOf(EMPLOYEE, NUMBER, NAME, PAYSLIP, TITLES, 'dear, for, to'));

/** Words that make the name beside them a company's or a street's. */
export const NAMED_AFTER = whole(
    anyOf(
        'ltd, limited, llc, llp, inc, plc, lda, ltda, unipessoal, sl, sas, sarl, gmbh, kg, srl, bv, group, consulting',
        'street, road, avenue, rua, avenida, av, calle, plaza, rue, strasse, str, via, viale, piazza',
    ),
);

export const NET_PAY_LABEL = ending(
    anyOf(
        'net pay, net salary, net amount, net payment, net payable, net wages?, total net, take home(?: pay)?, ^net',
        'liquido a receber, liquido a pagar, liquido a percibir, valor liquido, total liquido, salario liquido, neto a pagar',
        'net a payer, net paye, auszahlungsbetrag, nettolohn, nettoverdienst, netto a pagare, netto in busta',
        'netto del mese, nettoloon, totaal netto',
    ),
);
export const TO_DATE = word(anyOf('ytd, to date, cumulative, cumul, acumulado, annual, previous'));

/** A page about the whole run, which is no one's payslip. */
export const RUN_TOTALS = word(
    anyOf(
        `${anyOf('payroll, company, department, run, batch')} ${anyOf('summary, totals?, register, journal')}`,
        'all employees, all staff, grand totals?, total payroll, headcount, total geral, total general, gesamtsumme',
    ),
);

export const PAGE_NUMBER = word(
    `${anyOf('page, pagina, pag, seite, blatt')} (?:: )?(\\d+)(?: ${anyOf('of, de, von, sur, di, van')})?(?: (\\d+))?`,
);
export const CONTINUED = word(
    anyOf('continued, continuation, cont d, continuacao, continuacion, suite de, fortsetzung'),
);
