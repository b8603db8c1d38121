export async function importAddresses(_file: string): Promise<void> {}
