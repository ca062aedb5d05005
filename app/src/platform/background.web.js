// An open tab keeps its socket, and nothing wakes a closed one.
export const wakeFor = () => {};

export const stopWaking = () => {};
