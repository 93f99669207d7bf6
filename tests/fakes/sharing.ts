export function createFakeSharing() {
  const sharedTexts = [];
  const sharedFiles = [];
  return {
    sharedTexts,
    /** `{ fileName, mimeType, bytes }` for each file that reached the share sheet. */
    sharedFiles,
    shareText: async (text) => void sharedTexts.push(text),
    async shareFile({ chunks, ...file }) {
      const parts = [];
      for await (const chunk of chunks) parts.push(Buffer.from(chunk));
      sharedFiles.push({ ...file, bytes: Buffer.concat(parts) });
    },
    deleteSharedFiles: () => void sharedFiles.splice(0),
  };
}
