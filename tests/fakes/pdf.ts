export const createFakePdfSharing = () => ({});
