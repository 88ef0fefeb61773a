export default { backup: {} } as const;
