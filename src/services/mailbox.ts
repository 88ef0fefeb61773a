/** Hands messages to listeners, and keeps the latest for the first listener to come. */
export const createMailbox = <Message>() => {
  const listeners = new Set<(message: Message) => void>();
  let unread: Message[] = [];
  return {
    post: (message: Message) => {
      if (listeners.size === 0) unread = [message];
      listeners.forEach(listener => listener(message));
    },
    listen: (listener: (message: Message) => void) => {
      listeners.add(listener);
      unread.splice(0).forEach(message => listener(message));
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
