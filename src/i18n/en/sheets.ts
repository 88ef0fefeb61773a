export default { sheets: {} } as const;
