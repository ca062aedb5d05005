import { useSession } from '../../hooks/useSession';
import {
    useDeactivatePersonMutation,
    useNewCodeMutation,
    useReactivatePersonMutation,
} from '../../services/people.service';
import { toastError, toastSuccess } from '../../utils/toast';
import { confirm, offer } from '../ui/dialogs';
import MenuRow from '../ui/MenuRow';
import { showCode } from './showCode';

const HIDES_MOODS = 'Using it also hides their earlier anonymous moods from the account.';

/** Resolves to the options of a new code, or to nothing if the admin thinks better of it. */
async function askAboutCode({ fullName, email, status }, sendsMail) {
    const title = `New code for ${fullName}`;
    const isReset = status === 'active';
    if (isReset && sendsMail) {
        return offer(title, [
            {
                title: 'Send it by e-mail only',
                hint: email,
                icon: 'envelope',
                run: () => ({ byMailOnly: true }),
            },
            { title: 'Show it to me too', hint: HIDES_MOODS, icon: 'eye', run: () => ({}) },
        ]);
    }
    const message = isReset
        ? `The code sets a new password and signs them out everywhere. ${HIDES_MOODS}`
        : 'Their earlier code stops working.';
    return (await confirm({ title, message, action: 'Create code' })) && {};
}

/** What an admin can do about a person's way in: a new code, deactivating and reactivating. */
function AccessRows({ person }) {
    const { id, fullName, status } = person;
    const { sendsMail } = useSession().employee.company;
    const [newCode] = useNewCodeMutation();
    const [deactivatePerson] = useDeactivatePersonMutation();
    const [reactivatePerson] = useReactivatePersonMutation();
    const showOrSay = (reply, title, done) =>
        reply.inviteCode ? showCode(title, reply) : toastSuccess(done);

    async function giveCode() {
        const options = await askAboutCode(person, sendsMail);
        if (!options) return;
        showOrSay(
            await newCode({ id, ...options }).unwrap(),
            'New code',
            `A code is being sent to ${person.email}. This page will say so if it fails.`,
        );
    }
    async function deactivate() {
        const message = 'They are signed out everywhere at once. Their posts stay.';
        if (
            !(await confirm({
                title: `Deactivate ${fullName}?`,
                message,
                action: 'Deactivate',
                danger: true,
            }))
        )
            return;
        await deactivatePerson({ id }).unwrap();
        toastSuccess(`${fullName} no longer has access`);
    }
    async function reactivate() {
        const message = 'They can sign in again, and see their documents and payslips.';
        if (!(await confirm({ title: `Reactivate ${fullName}?`, message, action: 'Reactivate' }))) return;
        showOrSay(await reactivatePerson({ id }).unwrap(), 'Invited again', `${fullName} has access again`);
    }

    const lost = status === 'invited' ? 'invite' : 'password';
    const rows =
        status === 'deactivated'
            ? [{ title: 'Reactivate', icon: 'user-check', tone: 'success', run: reactivate }]
            : [
                  {
                      title: 'New code',
                      hint: `For a lost ${lost}`,
                      icon: 'key',
                      tone: 'warning',
                      run: giveCode,
                  },
                  { title: 'Deactivate', icon: 'user-slash', tone: 'error', run: deactivate },
              ];
    return rows.map(({ run, ...row }) => (
        <MenuRow key={row.title} {...row} onPress={() => run().catch(toastError)} />
    ));
}

export default AccessRows;
