import Strip from '../ui/Strip';

/** What to say in place of "sent". */
export const filedFor = ({ fullName }) => `Filed. ${fullName} has left and cannot open it.`;

const LeaverNote = ({ person }) => (
    <Strip
        tone="warning"
        icon="user-slash"
        text={`${person.fullName} has left and cannot open this. It is kept in their file, from which you can download it for them.`}
    />
);

export default LeaverNote;
