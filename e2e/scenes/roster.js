import { chooseRoster } from '../flows/people.js';

const ROSTER = [
    'No;Badge ID;Payroll Name;Email - Work;Location;Home Department;Status;Role;Cost centre',
    '1;000131;Ferreira, Nadia;;Setúbal depot;Operations;Active;;410',
    '2;000132;Osei, Ben;ben@tidewater.example;Porto depot;Customer Care;Secondment;;520',
    '3;000133;Tanner, Iris;iris@tidewater.example;Lisbon office;People;Active;HR;100',
    '4;000134;Neves, Paulo;paulo.tidewater.example;Lisbon office;Sales;Active;;300',
    '5;000104;Mensah, Kwame;kwame@tidewater.example;Setúbal depot;Operations;Terminated;;410',
    '6;000105;Pires, Inês;ines.pires@tidewater.example;Setúbal depot;Operations;Active;;410',
];

const preview = (next) => ({
    as: 'alex',
    path: 'console/people/import',
    async open(admin) {
        await chooseRoster(admin, ROSTER);
        await admin.sees('New people');
        await next?.(admin);
    },
});

export const scenes = {
    'roster-preview': preview(),
    'roster-decisions': preview((admin) => admin.choose(/^Kwame Mensah/)),
    'roster-joining': { as: 'alex', path: 'console/joining' },
    'roster-letters': {
        as: 'alex',
        path: 'console/letters',
        async open(admin) {
            await admin.press('Make the letters');
            await admin.sees('Download the letters');
        },
    },
    'company-settings': { as: 'alex', path: 'console/settings', open: (admin) => admin.press(/^Currency:/) },
};
