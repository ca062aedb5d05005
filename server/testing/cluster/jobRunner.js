import { buildApp } from '../../app.js';
import { readSettings } from '../../platform/settings.js';

// A server with two more jobs, which print what they do.
const app = await buildApp(readSettings({}));
Object.assign(app.ctx.registry.jobs, {
    numbered: (ctx, { number }) => console.log(`ran ${number}`),
    endless: () => new Promise(() => console.log('began')),
});
console.log(await app.listen({ host: '127.0.0.1', port: 0 }));
