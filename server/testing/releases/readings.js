import { SAMPLE_PASSWORD } from '../../demo/client.js';

const LISTS = {
    sofia: ['/posts', '/posts?q=the', '/documents', '/payslips', '/requests', '/mood', '/notifications'],
    alex: ['/people', '/departments', '/announcements', '/payslip-batches', '/requests', '/kiosks', '/audit'],
};
const LASTING_FIELDS = ['id', 'title', 'fullName', 'status', 'netAmount', 'score', 'createdAt'];

const lasting = (item) => LASTING_FIELDS.flatMap((field) => item[field] ?? []).join(' | ');

/** What two people of the sample company read after signing in: for each list, a line an item. */
export async function readingsOf(hub) {
    const readings = {};
    for (const [name, urls] of Object.entries(LISTS)) {
        const credentials = { email: `${name}@tidewater.example`, password: SAMPLE_PASSWORD };
        const person = hub.withToken((await hub.anonymous.post('/auth/login', credentials)).accessToken);
        for (const url of urls) readings[`${name} ${url}`] = (await person.get(url)).items.map(lasting);
    }
    return readings;
}
