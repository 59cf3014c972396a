/** The content padding of the full-screen lists under Reports. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 } as const;
