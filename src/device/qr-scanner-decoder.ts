/** A phone's camera decodes by itself. */
export async function prepareQrDecoder(): Promise<void> {}
