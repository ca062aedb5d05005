import { launchAs, until } from './phone/app';
import { createPhone } from './phone/phone';

const { hub } = global.outside;

test('a mood logged offline is pending, drawn on the native chart, and sent once', async () => {
    const person = await (await hub.company()).hire();
    const phone = createPhone();
    const app = await launchAs(phone, person);
    await app.tab('Mood');
    await app.sees('Log a mood to start your line');
    phone.setOnline(false);
    await app.press('Good, 4 of 5', 'radio');
    await app.press('Save mood');
    await app.sees('Pending');

    const frame = await until(() => app.screen.getByTestId('mood-line'));
    app.fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 320 } } });
    await until(() => app.screen.getByLabelText(/^Your last 30 days.*: 4$/));
    expect(app.views('RNSVGCircle')).toHaveLength(1);

    phone.setOnline(true);
    await app.seesNo('Pending');
    expect((await person.get('/mood')).items.map(({ score }) => score)).toEqual([4]);
    app.screen.unmount();
});
