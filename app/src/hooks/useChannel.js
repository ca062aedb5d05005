import { useEffect } from 'react';
import { useStore } from 'react-redux';

/** Hears a live channel, if one is given, while mounted. Once subscribed, queries with the channel's name as a topic refetch. */
export function useChannel(channel) {
    const { socket } = useStore();
    useEffect(() => (channel ? socket.listen(channel) : undefined), [socket, channel]);
}
