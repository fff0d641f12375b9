export type PickedTextFile = { status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

/** Opens the system's document picker and reads the chosen file as UTF-8. */
export type PickTextFile = (options: { maxSizeBytes: number }) => Promise<PickedTextFile>;
