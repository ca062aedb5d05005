import { Option } from 'commander';
import { MINUTE } from '../../../rules/days.js';
import { SetupError, readSettings, settingsWarnings } from '../../platform/settings.js';
import { dataOption } from '../options.js';
import { closeOnSignals } from '../shutdown.js';

async function listen(app, { host, port }) {
    try {
        return await app.listen({ host, port, backlog: 4096 });
    } catch (error) {
        await app.close();
        throw new SetupError(
            `Cannot listen on ${host}:${port} (${error.code}). Choose another --host or --port.`,
        );
    }
}

async function keepReserve({ disk, log }) {
    const fill = () =>
        disk.fillReserve().catch((error) => log.warn({ err: error }, 'no disk space was set aside'));
    await fill();
    setInterval(fill, MINUTE).unref();
}

async function serve(flags) {
    const settings = readSettings({ ...flags, memory: flags.memory || flags.demo });
    const [{ buildApp }, { setupToken }] = await Promise.all([
        import('../../app.js'),
        import('../../features/accounts/index.js'),
    ]);
    const demo = flags.demo && (await (await import('../../demo/build.js')).buildDemo(settings));
    const app = demo ? demo.app : await buildApp(settings);
    const address = await listen(app, settings);
    closeOnSignals(app);
    if (!settings.memory && !settings.databaseUrl) await keepReserve(app.ctx);
    for (const warning of settingsWarnings(settings)) app.log.warn(warning);

    const home = `${settings.publicUrl ?? address}/app/`;
    const token = await setupToken(app.ctx);
    console.log(`HR Hub is ready at ${home}`);
    if (token) console.log(`\nSet up your company with this one-time link:\n${home}setup?token=${token}`);
    if (demo) console.log(`\n${demo.accounts}`);
}

export const define = (program) =>
    program
        .command('serve')
        .description('serve the API and the browser app')
        .option('--host <host>', 'the address to listen on (default: 127.0.0.1)')
        .option('--port <port>', 'the port to listen on (default: 3000)')
        .addOption(dataOption())
        .addOption(new Option('--memory', 'keep nothing after the server stops').conflicts('data'))
        .addOption(new Option('--demo', 'serve a sample company, in memory').conflicts('data'))
        .action(serve);
