// How payslips label things, in English, Portuguese, Spanish, French, German, Italian and Dutch, as `plainLabel` writes it.

export const anyOf = (...lists) => `(?:${lists.join(', ').replaceAll(', ', '|')})`;
export const word = (pattern) => new RegExp(`(?:^| )${pattern}(?: |$)`);
const whole = (pattern) => new RegExp(`^${pattern}(?: :)?$`);
export const ending = (pattern) => new RegExp(`(?:^| )${pattern}(?: :)?$`);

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
        'to the order of, to the account of',
    ),
);

export const BARE_PAYEE_LABEL = whole(anyOf(`${EMPLOYEE}, badge`));
export const PAYSLIP_FOR = whole(`${PAYSLIP} for`);
export const BARE_NAME_LABEL = whole(anyOf(NAME, 'dear'));
export const BARE_NUMBER_LABEL = whole(anyOf('no, nr, number, id'));

/** What follows these may look like an employee's number, and is not one. */
export const CODE_LABEL = word(
    anyOf(
        'cost cent(?:re|er), tax, vat, iban, department, dept, company, account, centro de cust[oe], centro de coste, kostenstelle',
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

/** The label of what reaches the bank. It closes a payslip's figures. */
export const NET_PAY_LABEL = ending(
    anyOf(
        'net pay(?: for the \\w+)?, netpay, net salary, net amount, net payment, net payable(?: amount)?, net amount payable(?: to \\w+)?, net wages?',
        'total net, take home(?: pay)?, ^net, ^netto, liquido a receber, liquido a pagar, liquido a percibir',
        'valor liquido, total liquido, salario liquido, neto a pagar, net a payer, net a virer, net paye, net verse',
        'auszahlungsbetrag, netto ?lohn, netto ?verdienst, netto a pagare, netto(?: in)? busta, netto del mese',
        'netto ?loon, totaal netto',
    ),
);

const PAY = anyOf(
    'pay, paid, payments?, salary, salaries, wages?, earnings, gross, net, bonus, overtime, allowances?, deductions?',
    'tax, amount, totals?, basic, salario, sueldo, vencimento, liquido, neto, bruto, importe, valor, salaire, brut, montant',
    'lohn, gehalt, brutto, netto, betrag, stipendio, retribuzione, lordo, importo, loon, salaris, bedrag',
);

/** Beside one of these, a number with no decimals is an amount. */
export const PAY_WORD = word(PAY);

/** Words of a form, a firm or an address, which tell "Holiday Balance" from a person's name. */
export const FORM_WORD = word(
    anyOf(
        PAY,
        EMPLOYEE,
        JOB,
        OTHER_PARTY,
        'payslip, slip, payroll, statement, advice, details?, information, description, summary, notes?, notice, date',
        'period, year, month, week, hours?, rate, time, holiday, leave, balance, pension, insurance, security, benefits?',
        'contributions?, bank, banco, account, number, code, name, address, company, services?, resources, fund, scheme',
        'plan, private, confidential, terms, conditions, and, of, to, the, this, your, for, continued, page, current',
    ),
);

const SO_FAR = anyOf(
    'year to date, ytd, cumulative, totals to date, this employment, acumulados?, cumuls?, jahreswerte',
    'jahressummen, progressivi, cumulatieven',
);
const PART = anyOf(
    'earnings, deductions, benefits, contributions, leave, holidays?, vacation, absences?, time off, pension, notes?',
    'messages?, payment details, timesheet, hours worked, descontos, deducciones, ferias, vacaciones, conges, urlaub',
    'ferie, verlof, observacoes, observaciones, hinweise',
);
const heading = (pattern) =>
    new RegExp(
        `^(?:${anyOf('your, other, employer, tax, annual, important')} )?${pattern}` +
            `(?: ${anyOf(PART, SO_FAR, 'and, totals?, balances?, details?, figures, summary, entitlement, days, gross')})*(?: :.*)?$`,
    );

/** A heading that goes on with one person's payslip. Under one of the year so far, net pay may come again. */
export const SECTION = heading(anyOf(SO_FAR, PART));
export const SO_FAR_SECTION = heading(SO_FAR);

/** A line about many people, which no one's payslip has. */
export const WHOLE_RUN = word(
    anyOf(
        `${anyOf('payroll, company, department, run, batch')} ${anyOf('totals?, register, journal')}`,
        `${anyOf('all, total, number of, no of')} ${anyOf('employees, staff, payslips')}, employees paid, ^employees`,
        `by ${anyOf('cost cent(?:re|er)s?, departments?, sites?, employee')}, total payroll, headcount`,
        `${anyOf('company, department, run, batch')} summary, ${anyOf('bank, payment, transfer')} list`,
        'total empresa, totale azienda, lohnjournal, journal de paie',
    ),
);

/** These may head one person's totals too. */
export const TOTALS = word(
    anyOf(
        'summary, report, grand totals?, resumo, resumen, recapitulatif, riepilogo, total geral, total general, gesamtsumme',
    ),
);

export const PAGE_NUMBER = word(
    `${anyOf('page, pagina, pag, seite, blatt')} (?:: )?(\\d+)(?: ${anyOf('of, de, von, sur, di, van')})?(?: (\\d+))?`,
);
export const CONTINUED = word(
    anyOf(
        'continued, continuation, cont d, brought forward, continuacao, continuacion, suite de, fortsetzung, vervolg',
    ),
);
export const GOES_ON = word(
    anyOf('continue[ds] (?:on|overleaf), see (?:overleaf|next page), carried forward'),
);
