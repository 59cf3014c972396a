/** The content padding of a full-screen list. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 } as const;
